import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useLocalValue } from '@/hooks/useLocalValue';
import { isBreathingGuideEnabledValue } from '@/services/relax/storedSettings';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

const INHALE_PHASE = {
  label: 'Breathe in',
  hint: 'Gently, for a count of four',
  durationMs: 4000,
  scale: 1,
};
const EXHALE_PHASE = {
  label: 'Breathe out',
  hint: 'Slowly, for a count of six',
  durationMs: 6000,
  scale: 0.35,
};

function BreathingCycle(): ReactElement {
  const styles = useStyles();
  const [phase, setPhase] = useState(INHALE_PHASE);
  const scale = useSharedValue(EXHALE_PHASE.scale);
  const circleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(phase.label);

  useEffect(() => {
    scale.set(
      withTiming(phase.scale, { duration: phase.durationMs, easing: Easing.inOut(Easing.sin) }),
    );
    // With reduced motion, withTiming completes at once, so its callback cannot time the phase.
    const timeoutId = setTimeout(
      () => setPhase(phase === INHALE_PHASE ? EXHALE_PHASE : INHALE_PHASE),
      phase.durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [phase, scale]);

  return (
    <Card style={styles.card}>
      <View style={styles.track}>
        <Animated.View style={[styles.circle, circleStyle]} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{phase.label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {phase.hint}
        </AppText>
      </View>
    </Card>
  );
}

export function BreathingGuide(): ReactNode {
  const isEnabled = useLocalValue(isBreathingGuideEnabledValue);
  const isFocused = useIsFocused();
  return isEnabled && isFocused ? <BreathingCycle /> : null;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 10 },
  track: {
    width: 64,
    height: 64,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  circle: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 9,
    borderColor: colors.primaryContainerOutline,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
