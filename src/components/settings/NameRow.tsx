import type { ComponentProps, ReactElement } from 'react';

import { ListRow, type ListRowContent } from '@/components/common/ListRow';
import { NameSheet } from '@/components/common/NameSheet';
import { useSheetState } from '@/hooks/useSheetState';
import { MAX_NAME_LENGTH } from '@/logic/profile';

interface NameRowProps
  extends
    Omit<ListRowContent, 'caption'>,
    Pick<ComponentProps<typeof NameSheet>, 'draftKey' | 'schema' | 'onSave'> {
  name: string;
}

export function NameRow({ title, icon, pastel, name, ...sheetProps }: NameRowProps): ReactElement {
  const sheet = useSheetState<string>();
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        pastel={pastel}
        caption={name}
        onPress={() => sheet.openSheet(name)}
      />
      <NameSheet
        key={sheet.openCount}
        {...sheetProps}
        visible={sheet.isVisible}
        title={title}
        initialName={name}
        hideLabel
        autoCapitalize="words"
        autoCorrect={false}
        maxCodePoints={MAX_NAME_LENGTH}
        onClose={sheet.closeSheet}
      />
    </>
  );
}
