import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

interface CompletionMarkProps {
  isCompleted: boolean;
  incompleteIcon?: IconName;
}

/** Decorative. The incomplete state is a neutral disc, so it never reads as a missed task. */
export function CompletionMark({ isCompleted, incompleteIcon }: CompletionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isCompleted && styles.completedMark]}>
      {isCompleted && <Icon name="checkmark" size={20} color="onPastel" />}
      {!isCompleted && incompleteIcon && <Icon name={incompleteIcon} size={17} color="primary" />}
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
