import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { ContactMethod } from '@/data/support/supportLines';
import { useExternalLink } from '@/hooks/support/useExternalLink';
import { buildContactUrl } from '@/logic/support/supportLines';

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
  const { openLink, hasFailed } = useExternalLink(buildContactUrl(contactMethod, phoneNumber));
  const { verb, icon } = METHOD_APPEARANCES[contactMethod];
  const label = textKeyword ? `${verb} ${textKeyword} to ${phoneNumber}` : `${verb} ${phoneNumber}`;

  return (
    <>
      <Button label={label} icon={icon} variant={variant} compact onPress={openLink} />
      {hasFailed && (
        <Notice
          tone="error"
          message={`That didn’t open on this device. ${label} from any phone.`}
        />
      )}
    </>
  );
}
