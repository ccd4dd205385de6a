import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableOptions {
  /** The accessible name. */
  label: string;
  /** An integer from 0 to 100, because native accessibility values are integers. */
  percent: number;
  onAdjust: (direction: 1 | -1) => void;
}

/** Returns the props that make a View a slider for screen readers. */
export function createAdjustableProps({ label, percent, onAdjust }: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    // On iOS, role="slider" maps to no trait and overrides accessibilityRole.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
