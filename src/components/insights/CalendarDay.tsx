import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getMoodLabel, MoodFace } from '@/components/common/MoodFace';
import { formatLocalDate, type LocalDate } from '@/logic/dates';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

// Seven columns must fit a 320-point screen, which limits both the cell and its text.
const DAY_SIZE = 34;
export const MAX_CALENDAR_FONT_SCALE = 1.4;

interface CalendarDayProps {
  date: LocalDate;
  isToday: boolean;
  isActive: boolean;
  /** A mean mood from 1 to 5. Its face replaces the day number. */
  mood: number | undefined;
}

export function CalendarDay({ date, isToday, isActive, mood }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const dateLabel = formatLocalDate(date, 'd MMMM');

  if (mood !== undefined) {
    const roundedMood = Math.round(mood);
    return (
      <View accessible role="img" aria-label={`${dateLabel}: ${getMoodLabel(roundedMood)}`}>
        <MoodFace mood={roundedMood} size={DAY_SIZE} />
      </View>
    );
  }
  return (
    // Screen readers skip the dates without activity or a mood.
    <View
      accessible={isActive}
      aria-hidden={!isActive}
      role="img"
      aria-label={isActive ? `${dateLabel}: active` : dateLabel}
      style={[styles.day, isActive && styles.activeDay, isToday && styles.today]}
    >
      <AppText
        variant={isActive || isToday ? 'captionStrong' : 'caption'}
        color={isActive ? 'onPastel' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      >
        {formatLocalDate(date, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeDay: { backgroundColor: colors.reward },
  today: { borderWidth: 2, borderColor: colors.primary },
}));
