import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { MemberPet } from './MemberPet';

interface CompletionHeaderProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function CompletionHeader({
  title,
  message,
  children,
}: CompletionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.petBackground}>
        <MemberPet size={120} />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {children}
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  petBackground: {
    width: 140,
    height: 140,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.rewardContainer,
  },
}));
