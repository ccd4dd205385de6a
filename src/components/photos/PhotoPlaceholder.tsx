import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

const PLACEHOLDERS = {
  otherPhone: { icon: 'phone-portrait-outline', message: 'This photo is on your other phone' },
  offline: { icon: 'cloud-offline-outline', message: 'This photo will load when you’re online' },
  photos: { icon: 'image-outline', message: 'We couldn’t load this photo' },
} as const;

interface PhotoPlaceholderProps {
  illustration: keyof typeof PLACEHOLDERS;
  /** Shows only an icon. */
  compact: boolean;
}

export function PhotoPlaceholder({ illustration, compact }: PhotoPlaceholderProps): ReactElement {
  const styles = useStyles();
  // With large text, the message and the label over the photo need the illustration's height.
  const hasLargeText = useHasLargeText();
  const { icon, message } = PLACEHOLDERS[illustration];
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {compact ? (
        <Icon name={icon} size={28} color="onSurfaceVariant" />
      ) : (
        <>
          {!hasLargeText && <SpotIllustration name={illustration} width={120} />}
          <AppText variant="captionStrong" align="center">
            {message}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
