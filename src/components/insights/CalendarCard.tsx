import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { getMoodLabel } from '@/components/common/MoodFace';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { formatLocalDate } from '@/logic/dates';
import { formatCount } from '@/logic/formatting';
import { getMonth } from '@/logic/insights/calendar';
import type { DailyMood } from '@/logic/insights/moods';
import { calculateMean } from '@/logic/numbers';

import { CalendarDay } from './CalendarDay';
import { InsightCard } from './InsightCard';
import { MonthCalendar } from './MonthCalendar';

const CALENDAR_MODES = [
  { value: 'activity', label: 'Active days' },
  { value: 'mood', label: 'Mood' },
] as const;

type CalendarMode = (typeof CALENDAR_MODES)[number]['value'];

function describeActiveDays(activeDayCount: number, monthName: string): string {
  return activeDayCount === 0
    ? 'A day turns gold when you finish a goal or a challenge.'
    : `You finished a goal or a challenge on ${formatCount(activeDayCount, 'day')} in ${monthName}.`;
}

function describeMoods(dailyMoods: readonly DailyMood[], monthName: string): string {
  if (dailyMoods.length === 0) return 'A face appears on each day that you record your mood.';
  const moodLabel = getMoodLabel(Math.round(calculateMean(dailyMoods.map((day) => day.meanMood))));
  const dayCount = formatCount(dailyMoods.length, 'day');
  return `You recorded your mood on ${dayCount} in ${monthName}. Overall it was “${moodLabel}”.`;
}

export function CalendarCard({ dailyMoods }: { dailyMoods: readonly DailyMood[] }): ReactElement {
  const today = useToday();
  const { activeDates } = useProgress();
  const [mode, setMode] = useState<CalendarMode>(
    activeDates.size === 0 && dailyMoods.length > 0 ? 'mood' : 'activity',
  );
  const [month, setMonth] = useState(getMonth(today));

  const monthName = formatLocalDate(month, 'MMMM');
  const monthMoods = dailyMoods.filter(({ date }) => getMonth(date) === month);
  const activeDayCount = [...activeDates].filter((date) => getMonth(date) === month).length;
  const recordedDates = [today, ...activeDates, ...dailyMoods.map(({ date }) => date)];

  return (
    <InsightCard
      title="Your days"
      icon="calendar"
      pastel="butter"
      summary={
        mode === 'activity'
          ? describeActiveDays(activeDayCount, monthName)
          : describeMoods(monthMoods, monthName)
      }
    >
      <ChipGroup label="Calendar" options={CALENDAR_MODES} value={mode} onChange={setMode} />
      <MonthCalendar
        month={month}
        hasPreviousMonth={recordedDates.some((date) => getMonth(date) < month)}
        hasNextMonth={recordedDates.some((date) => getMonth(date) > month)}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            isToday={date === today}
            isActive={mode === 'activity' && activeDates.has(date)}
            mood={
              mode === 'mood' ? monthMoods.find((day) => day.date === date)?.meanMood : undefined
            }
          />
        )}
      />
    </InsightCard>
  );
}
