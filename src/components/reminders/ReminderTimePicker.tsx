import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { IconButton } from '@/components/common/IconButton';
import { formatReminderTime, shiftReminderTime } from '@/logic/reminders/reminderTime';
import { spacing } from '@/theme/tokens';

const PRESET_TIMES = [
  { value: '09:00', label: 'Morning' },
  { value: '13:00', label: 'Lunch' },
  { value: '19:00', label: 'Evening' },
];

const STEPPERS = [
  { label: 'Hour', stepLabel: '1 hour', stepMinutes: 60 },
  { label: 'Minutes', stepLabel: '5 minutes', stepMinutes: 5 },
];

interface ReminderTimePickerProps {
  /** Formatted as "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** Sets a time with taps only, because a scroll wheel or a dial needs fine motor control. */
export function ReminderTimePicker({ value, onChange }: ReminderTimePickerProps): ReactElement {
  function changeTime(time: string): void {
    onChange(time);
    AccessibilityInfo.announceForAccessibility(formatReminderTime(time));
  }

  return (
    <View style={styles.picker}>
      <Card style={styles.card}>
        <AppText variant="display" color="primary" align="center" maxFontSizeMultiplier={1.2}>
          {formatReminderTime(value)}
        </AppText>
        {STEPPERS.map(({ label, stepLabel, stepMinutes }) => (
          <View key={label} style={styles.stepper}>
            <IconButton
              icon="remove"
              variant="tonal"
              label={`${stepLabel} earlier`}
              onPress={() => changeTime(shiftReminderTime(value, -stepMinutes))}
            />
            <AppText variant="button" align="center" style={styles.stepperLabel}>
              {label}
            </AppText>
            <IconButton
              icon="add"
              variant="tonal"
              label={`${stepLabel} later`}
              onPress={() => changeTime(shiftReminderTime(value, stepMinutes))}
            />
          </View>
        ))}
      </Card>
      <ChipGroup
        label="Suggested times"
        options={PRESET_TIMES}
        value={value}
        onChange={changeTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: spacing.sm },
  card: { alignSelf: 'stretch', alignItems: 'center' },
  stepper: { width: '100%', maxWidth: 250, flexDirection: 'row', alignItems: 'center' },
  stepperLabel: { flex: 1 },
});
