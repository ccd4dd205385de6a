import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { clampValue } from '@/logic/numbers';
import { spacing } from '@/theme/tokens';

import { createAdjustableProps } from './adjustableProps';
import { IconButton } from './IconButton';
import { SliderTrack } from './SliderTrack';

interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** True while `value` is only the thumb's starting position. Selecting it calls `onChange`. */
  isUnset?: boolean;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  /** The value as a screen reader speaks it, such as "25 minutes". */
  valueText?: string;
  showButtons?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  isUnset = false,
  onChange,
  min = 0,
  max = 100,
  step = 5,
  valueText = String(value),
  showButtons = false,
  style,
}: SliderProps): ReactElement {
  const fraction = (value - min) / (max - min);

  function changeValue(requestedValue: number): void {
    const snappedValue = min + Math.round((requestedValue - min) / step) * step;
    // toFixed removes the floating-point error of a fractional step.
    const nextValue = Number(clampValue(snappedValue, min, max).toFixed(6));
    if (isUnset || nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <View style={[styles.row, style]}>
      {showButtons && (
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => changeValue(value - step)}
        />
      )}
      <SliderTrack
        fraction={fraction}
        isUnset={isUnset}
        onSeek={(seekFraction) => changeValue(min + seekFraction * (max - min))}
        {...createAdjustableProps({
          label,
          percent: Math.round(fraction * 100),
          onAdjust: (direction) => changeValue(value + direction * step),
        })}
        aria-valuetext={valueText}
      />
      {showButtons && (
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => changeValue(value + step)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
