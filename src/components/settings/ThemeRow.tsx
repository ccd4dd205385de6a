import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ListRow, type ListRowContent } from '@/components/common/ListRow';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecordStore } from '@/hooks/useRecords';
import { themePreferenceValue } from '@/services/settings/themePreference';
import type { ThemePreference } from '@/theme/ThemeProvider';

const THEME_OPTIONS: Record<ThemePreference, ListRowContent> = {
  system: {
    title: 'Automatic',
    caption: 'Follows your phone',
    icon: 'phone-portrait',
    pastel: 'sky',
  },
  light: { title: 'Light', icon: 'sunny', pastel: 'butter' },
  dark: { title: 'Dark', icon: 'moon', pastel: 'lilac' },
};

export function ThemeRow(): ReactElement {
  const store = useRecordStore();
  const preference = useLocalValue(themePreferenceValue);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        pastel="lilac"
        title="Theme"
        value={THEME_OPTIONS[preference].title}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title="Theme">
        <OptionGroup label="Theme">
          {(Object.keys(THEME_OPTIONS) as ThemePreference[]).map((option) => (
            <OptionCard
              key={option}
              {...THEME_OPTIONS[option]}
              selected={option === preference}
              onPress={() => store.setLocalValue(themePreferenceValue, option)}
            />
          ))}
        </OptionGroup>
      </BottomSheet>
    </>
  );
}
