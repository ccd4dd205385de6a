import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { ContactMethod } from '@/data/support/supportLines';
import { useExternalApp } from '@/hooks/support/useExternalApp';
import { useServices } from '@/hooks/useServices';

const METHOD_APPEARANCES = {
  call: { verb: 'Call', icon: 'call' },
  text: { verb: 'Text', icon: 'chatbubble' },
} as const;

interface ContactButtonProps {
  contactMethod: ContactMethod;
  phoneNumber: string;
  textKeyword?: string;
  variant: 'primary' | 'secondary';
}

export function ContactButton({
  contactMethod,
  phoneNumber,
  textKeyword,
  variant,
}: ContactButtonProps): ReactElement {
  const { textMessages } = useServices();
  const digits = phoneNumber.replaceAll(' ', '');
  const { openApp, hasFailed } = useExternalApp(() =>
    contactMethod === 'call'
      ? Linking.openURL(`tel:${digits}`)
      : textMessages.composeMessage(digits, textKeyword ?? ''),
  );
  const { verb, icon } = METHOD_APPEARANCES[contactMethod];
  const label = textKeyword ? `${verb} ${textKeyword} to ${phoneNumber}` : `${verb} ${phoneNumber}`;

  return (
    <>
      <Button label={label} icon={icon} variant={variant} compact onPress={openApp} />
      {hasFailed && (
        <Notice
          tone="error"
          message={`That didn’t work on this device. ${label} from any phone.`}
        />
      )}
    </>
  );
}
