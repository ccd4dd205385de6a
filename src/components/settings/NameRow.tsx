import type { ComponentProps, ReactElement } from 'react';

import { ListRow, type ListRowContent } from '@/components/common/ListRow';
import { NameSheet } from '@/components/common/NameSheet';
import { useSheetState } from '@/hooks/useSheetState';
import { NAME_MAX_LENGTH } from '@/logic/profile';

type NameRowProps = Omit<ListRowContent, 'caption'> &
  Pick<ComponentProps<typeof NameSheet>, 'draftKey' | 'schema' | 'onSave'> & { name: string };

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
        maxCodePoints={NAME_MAX_LENGTH}
        onClose={sheet.closeSheet}
      />
    </>
  );
}
