import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatShortDate } from '@/logic/dates';
import type { DistressRating } from '@/logic/insights/practice';
import { MAX_RATING } from '@/logic/ratings';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

const SERIES = [
  { key: 'before', label: 'Before' },
  { key: 'after', label: 'After' },
] as const;

const MAX_BAR_HEIGHT = 120;
// A rating of 0 still gets a visible bar.
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_FONT_SCALE = 1.2;

function BarPair({ rating }: { rating: DistressRating }): ReactElement {
  const styles = useStyles();
  const dateLabel = formatShortDate(rating.entryDate);
  return (
    <View
      accessible
      role="img"
      aria-label={`${dateLabel}: ${rating.before} before, ${rating.after} after`}
      style={styles.pair}
    >
      <View style={styles.bars}>
        {SERIES.map(({ key }) => (
          <View key={key} style={styles.column}>
            <AppText variant="small" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {rating[key]}
            </AppText>
            <View
              style={[
                styles.bar,
                styles[key],
                { height: (rating[key] / MAX_RATING) * MAX_BAR_HEIGHT },
              ]}
            />
          </View>
        ))}
      </View>
      <AppText
        variant="small"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {dateLabel}
      </AppText>
    </View>
  );
}

export function DistressChart({ ratings }: { ratings: readonly DistressRating[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.plot}>
        {ratings.map((rating, ratingIndex) => (
          <BarPair key={ratingIndex} rating={rating} />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(({ key, label }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, styles[key]]} />
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  pair: { flex: 1, gap: spacing.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  column: { alignItems: 'center' },
  bar: { width: 19, minHeight: MIN_BAR_HEIGHT, borderTopLeftRadius: 7, borderTopRightRadius: 7 },
  before: { backgroundColor: colors.outlineStrong },
  after: { backgroundColor: colors.primary },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
}));
