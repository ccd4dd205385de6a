import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useIsCompleted } from '@/hooks/useCompletion';
import { useToday } from '@/hooks/useToday';
import { addLocalDays, formatLocalDate, type LocalDate } from '@/logic/dates';
import { spacing } from '@/theme/tokens';

import { CompletionMark } from './CompletionMark';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function DayColumn({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const isCompleted = useIsCompleted('challenge', date);
  const weekday = formatLocalDate(date, 'EEEE');
  return (
    <View
      accessible
      role="img"
      aria-label={isCompleted ? `${weekday}, done` : weekday}
      style={styles.day}
    >
      <CompletionMark isCompleted={isCompleted} />
      <AppText
        variant="small"
        color={isToday ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
      >
        {formatLocalDate(date, 'EEE')}
      </AppText>
    </View>
  );
}

export function RecentChallengesCard(): ReactElement {
  const today = useToday();
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        Your last seven days
      </AppText>
      <View style={styles.days}>
        {DAY_OFFSETS.map((dayOffset) => (
          <DayColumn
            key={dayOffset}
            date={addLocalDays(today, dayOffset)}
            isToday={dayOffset === 0}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
