import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { NarrationButton } from '@/components/narration/NarrationButton';

interface ContentSheetProps {
  title: string;
  text: string;
  visible: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

/** The full text of a tip or a past challenge, with its narration. */
export function ContentSheet({ title, text, ...sheetProps }: ContentSheetProps): ReactElement {
  return (
    <BottomSheet title={title} {...sheetProps}>
      <AppText>{text}</AppText>
      <NarrationButton text={`${title}. ${text}`} />
    </BottomSheet>
  );
}
