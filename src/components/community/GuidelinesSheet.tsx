import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow, type ListRowContent } from '@/components/common/ListRow';

const GUIDELINES: readonly ListRowContent[] = [
  {
    title: 'Be kind',
    caption: 'No judging, of others or of their homes.',
    icon: 'heart',
    pastel: 'rose',
  },
  {
    title: 'Offer, don’t push',
    caption: 'Share what helped you. Keeping a thing is a valid decision.',
    icon: 'leaf',
    pastel: 'mint',
  },
  {
    title: 'Protect privacy',
    caption: 'Every member can see what you share. Leave out surnames and addresses.',
    icon: 'lock-closed',
    pastel: 'sky',
  },
  {
    title: 'No selling or swapping',
    caption: 'Please don’t offer things or services.',
    icon: 'pricetag',
    pastel: 'butter',
  },
  {
    title: 'We’re peers, not professionals',
    caption: 'If you need help now, open Support from Home.',
    icon: 'help-buoy',
    pastel: 'peach',
  },
];

interface GuidelinesSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Adds the button that accepts the guidelines. */
  onAccept?: () => void;
}

export function GuidelinesSheet({ onAccept, ...sheetProps }: GuidelinesSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title="Community guidelines"
      footer={onAccept && <Button label="Agree and share" onPress={onAccept} />}
    >
      <ListGroup>
        {GUIDELINES.map((guideline) => (
          <ListRow key={guideline.title} {...guideline} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
