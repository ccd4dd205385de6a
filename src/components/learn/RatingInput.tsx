import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Slider } from '@/components/common/Slider';
import type { RatingScale } from '@/data/modules';
import { MAX_RATING } from '@/logic/learn/ratings';
import { spacing } from '@/theme/tokens';

interface RatingInputProps {
  scale: RatingScale;
  value: number;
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
  return (
    <Card>
      <View>
        <AppText variant="display" color="primary" align="center">
          {value}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {baseline === null ? `out of ${MAX_RATING}` : `Before, you said ${baseline}`}
        </AppText>
      </View>
      <Slider
        label={baseline === null ? 'rating' : 'new rating'}
        value={value}
        valueText={`${value} out of ${MAX_RATING}`}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  scaleLabel: { flexShrink: 1 },
});
