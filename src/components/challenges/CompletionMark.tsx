import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

/** Decorative. The incomplete state is a plain disc, so it never reads as a missed task. */
export function CompletionMark({ isCompleted }: { isCompleted: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isCompleted && styles.completedMark]}>
      {isCompleted && <Icon name="checkmark" size={20} color="onPastel" />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  completedMark: { backgroundColor: colors.reward },
}));
