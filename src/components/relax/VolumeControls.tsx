import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card, CARD_PADDING } from '@/components/common/Card';
import { Slider } from '@/components/common/Slider';
import { SOUNDS } from '@/data/sounds';
import { useFocusSession, useFocusState } from '@/hooks/relax/useFocusSession';
import { MAX_MIX_SOUND_COUNT } from '@/logic/relax/mix';
import { spacing } from '@/theme/tokens';

const NAME_WIDTH = 62;
const PERCENTAGE_WIDTH = 40;

export function VolumeControls(): ReactElement {
  const session = useFocusSession();
  const sounds = useFocusState((state) => state.sounds);
  const { fontScale } = useWindowDimensions();

  if (sounds.length === 0) {
    return (
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        Mix up to {MAX_MIX_SOUND_COUNT} sounds, or enjoy the quiet.
      </AppText>
    );
  }
  return (
    <Card padded={false} style={styles.card}>
      {sounds.map(({ soundId, volume }) => {
        const percentage = Math.round(volume * 100);
        return (
          <View key={soundId} style={styles.row}>
            <AppText variant="label" style={{ width: NAME_WIDTH * fontScale }}>
              {SOUNDS[soundId].name}
            </AppText>
            <View style={[styles.control, { minWidth: 120 + PERCENTAGE_WIDTH * fontScale }]}>
              <Slider
                label={`${SOUNDS[soundId].name} volume`}
                value={percentage}
                valueText={`${percentage}%`}
                onChange={(value) => session.setSoundVolume(soundId, value / 100)}
                style={styles.slider}
              />
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                align="right"
                style={{ minWidth: PERCENTAGE_WIDTH * fontScale }}
              >
                {percentage}%
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  control: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
