import type { ReactElement } from 'react';

import type { PastelName } from '@/theme/colors';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import type { ButtonAction } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { MODAL_DISMISSAL_DURATION_MS } from './modalQueue';

export interface SheetOption extends ButtonAction {
  caption?: string;
  pastel?: PastelName;
  destructive?: boolean;
}

interface OptionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  options: readonly SheetOption[];
}

export function OptionSheet({
  visible,
  onClose,
  title,
  message,
  options,
}: OptionSheetProps): ReactElement {
  return (
    <BottomSheet visible={visible} onClose={onClose} title={title}>
      {message ? <AppText>{message}</AppText> : null}
      <ListGroup>
        {options.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              // iOS cannot present a picker or a share sheet until this modal is dismissed.
              setTimeout(onPress, MODAL_DISMISSAL_DURATION_MS);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
