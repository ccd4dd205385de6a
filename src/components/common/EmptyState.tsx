import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from '@/components/illustrations/SpotIllustration';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface EmptyStateProps {
  illustration: SpotIllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller layout for one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !compact && styles.fullContainer]}>
      <SpotIllustration name={illustration} width={compact ? 120 : 200} />
      <AppText
        variant={compact ? 'bodyStrong' : 'heading'}
        role={compact ? undefined : 'heading'}
        aria-level={compact ? undefined : 1}
        align="center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={compact ? 'caption' : 'body'}
          color="onSurfaceVariant"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button
          variant={compact ? 'tonal' : 'primary'}
          {...action}
          style={!compact && styles.primaryAction}
        />
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  fullContainer: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  message: { maxWidth: 320 },
  primaryAction: { minWidth: 220, marginTop: spacing.md },
});
