import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ListRow } from '@/components/common/ListRow';
import { formatTimeZone } from '@/logic/timeZones';

import { TimeZoneSearch } from './TimeZoneSearch';

interface TimeZoneRowProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ value, onChange }: TimeZoneRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTimeZone(timeZone: string): void {
    setIsSheetVisible(false);
    onChange(timeZone);
  }

  return (
    <>
      <ListRow
        icon="earth"
        pastel="sky"
        title="Time zone"
        value={formatTimeZone(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Choose your time zone"
        scrollable={false}
      >
        <TimeZoneSearch onSelect={selectTimeZone} />
      </BottomSheet>
    </>
  );
}
