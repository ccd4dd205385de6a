import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends ListRowContent {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const CHECKED_THUMB_OFFSET = 20;

/** The whole row is the switch, because the platform's control is below the minimum target size. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? CHECKED_THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.caption}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...content}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { width: 52, padding: 4, borderRadius: radii.pill, backgroundColor: colors.outlineStrong },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.thumb },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
