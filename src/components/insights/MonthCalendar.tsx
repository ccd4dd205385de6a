import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { formatLocalDate, type LocalDate } from '@/logic/dates';
import { getMonth, listCalendarWeeks, shiftMonth, type Month } from '@/logic/insights/calendar';
import { spacing } from '@/theme/tokens';

import { MAX_CALENDAR_FONT_SCALE } from './CalendarDay';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface MonthCalendarProps {
  month: Month;
  hasPreviousMonth: boolean;
  hasNextMonth: boolean;
  onMonthChange: (month: Month) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthCalendar({
  month,
  hasPreviousMonth,
  hasNextMonth,
  onMonthChange,
  renderDay,
}: MonthCalendarProps): ReactElement {
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          disabled={!hasPreviousMonth}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.title}>
          {formatLocalDate(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          disabled={!hasNextMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_LABELS.map((label) => (
          <View key={label} style={styles.cell}>
            <AppText
              variant="small"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {listCalendarWeeks(month).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 1 },
});
