import type { ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipField } from '@/components/common/ChipField';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { WEEKDAYS } from '@/logic/goals/schedules';

interface RepeatFieldProps {
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function RepeatField({ weekdays, onChange }: RepeatFieldProps): ReactElement {
  const isRepeating = weekdays.length > 0;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((value) => value !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="repeat"
          pastel="mint"
          title="Repeat"
          value={isRepeating}
          onValueChange={(isOn) => onChange(isOn ? WEEKDAYS.map(({ weekday }) => weekday) : [])}
        />
      </ListGroup>
      {isRepeating && (
        <ChipField label="On these days">
          {WEEKDAYS.map(({ weekday, name }) => (
            <Chip
              key={weekday}
              label={name.slice(0, 3)}
              aria-label={name}
              selected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipField>
      )}
    </>
  );
}
