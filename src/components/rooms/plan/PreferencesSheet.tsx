import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipField } from '@/components/common/ChipField';
import type { ChipOption } from '@/components/common/ChipGroup';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import {
  CONTENTS_OPTIONS,
  INTENDED_USE_OPTIONS,
  MAX_CONTENTS_COUNT,
  MINUTES_OPTIONS,
  ROOM_TYPE_OPTIONS,
} from '@/logic/rooms/preferences';
import type { PlanPreferences } from '@/logic/rooms/rooms';

const SWITCH_ROWS = [
  {
    field: 'hasLimitedMobility',
    title: 'Bending or lifting is hard',
    icon: 'accessibility',
    pastel: 'sky',
  },
  { field: 'isExitBlocked', title: 'A way out is blocked', icon: 'exit', pastel: 'mint' },
  {
    field: 'isHeatSourceBlocked',
    title: 'Things are near a heater or cooker',
    icon: 'flame',
    pastel: 'peach',
  },
] as const;

interface OptionalChoiceProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A single choice that a second press clears. */
function OptionalChoice<Value>({
  label,
  options,
  value,
  onChange,
}: OptionalChoiceProps<Value>): ReactElement {
  return (
    <ChipField label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </ChipField>
  );
}

interface PreferencesSheetProps {
  visible: boolean;
  initialPreferences: PlanPreferences;
  onSave: (preferences: PlanPreferences) => void;
  onClose: () => void;
}

export function PreferencesSheet({
  visible,
  initialPreferences,
  onSave,
  onClose,
}: PreferencesSheetProps): ReactElement {
  const [preferences, setPreferences] = useState(initialPreferences);
  const { contents = [] } = preferences;
  const applyChanges = (changes: PlanPreferences): void =>
    setPreferences({ ...preferences, ...changes });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Tailor my plan"
      footer={<Button label="Save answers" onPress={() => onSave(preferences)} />}
    >
      <OptionalChoice
        label="How long at a time?"
        options={MINUTES_OPTIONS}
        value={preferences.sessionMinutes}
        onChange={(sessionMinutes) => applyChanges({ sessionMinutes })}
      />
      <ListGroup>
        {SWITCH_ROWS.map(({ field, ...rowProps }) => (
          <SwitchRow
            key={field}
            {...rowProps}
            value={preferences[field] ?? false}
            onValueChange={(value) => applyChanges({ [field]: value })}
          />
        ))}
      </ListGroup>
      <ChipField label={`What’s mostly there? Pick up to ${MAX_CONTENTS_COUNT}`}>
        {CONTENTS_OPTIONS.map(({ value, label }) => {
          const isSelected = contents.includes(value);
          const toggledContents = isSelected
            ? contents.filter((item) => item !== value)
            : [...contents, value];
          return (
            <Chip
              key={value}
              label={label}
              selected={isSelected}
              disabled={!isSelected && contents.length >= MAX_CONTENTS_COUNT}
              onPress={() => applyChanges({ contents: toggledContents })}
            />
          );
        })}
      </ChipField>
      <OptionalChoice
        label="What would you love to use it for?"
        options={INTENDED_USE_OPTIONS}
        value={preferences.intendedUse}
        onChange={(intendedUse) => applyChanges({ intendedUse })}
      />
      <OptionalChoice
        label="What kind of room is it?"
        options={ROOM_TYPE_OPTIONS}
        value={preferences.roomType}
        onChange={(roomType) => applyChanges({ roomType })}
      />
    </BottomSheet>
  );
}
