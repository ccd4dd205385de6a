import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Slider } from '@/components/common/Slider';
import type { RatingScale } from '@/data/modules';
import { MAX_RATING } from '@/logic/ratings';
import { spacing } from '@/theme/tokens';

interface RatingInputProps {
  scale: RatingScale;
  /** Null until the member gives a rating. */
  value: number | null;
  onChange: (value: number) => void;
  /** The earlier rating that `value` is compared with. */
  baseline?: number | null;
}

export function RatingInput({
  scale,
  value,
  onChange,
  baseline = null,
}: RatingInputProps): ReactElement {
  const isUnset = value === null;
  return (
    <Card>
      <View>
        <AppText
          variant="display"
          color={isUnset ? 'onSurfaceVariant' : 'primary'}
          align="center"
          aria-hidden={isUnset}
        >
          {value ?? '?'}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {isUnset ? `Choose from 0 to ${MAX_RATING}` : `out of ${MAX_RATING}`}
        </AppText>
      </View>
      <Slider
        label={baseline === null ? 'rating' : 'new rating'}
        value={value ?? baseline ?? MAX_RATING / 2}
        isUnset={isUnset}
        valueText={isUnset ? 'Not chosen yet' : `${value} out of ${MAX_RATING}`}
        onChange={onChange}
        showButtons
      />
      <View style={styles.scale}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.scaleLabel}>
          {scale.minimumLabel}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="right" style={styles.scaleLabel}>
          {scale.maximumLabel}
        </AppText>
      </View>
      {baseline !== null && (
        <View style={styles.baseline}>
          <Chip
            label={`Same as before: ${baseline}`}
            role="button"
            selected={value === baseline}
            onPress={() => onChange(baseline)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  scaleLabel: { flexShrink: 1 },
  baseline: { alignItems: 'center' },
});
