import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useMember } from '@/hooks/useMember';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { useTheme } from '@/theme/ThemeProvider';

/** Shown until the first sync on this device has pulled every record. */
export function RestorePage(): ReactElement {
  const { sync } = useMember();
  const { isSyncing, error } = useStore(sync.status);
  const { colors } = useTheme();

  if (error && !isSyncing) {
    return (
      <CenteredScreen>
        <ErrorState
          title="We couldn’t bring your things over yet"
          message={getErrorMessage(error)}
          offline={isConnectionError(error)}
          onRetry={() => void sync.syncRecords()}
          secondaryAction={{
            label: 'Need support right now?',
            onPress: () => router.navigate('/support'),
          }}
        />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <EmptyState
        compact
        illustration="otherPhone"
        title="Getting everything ready"
        message="Your goals, rooms and journal are on their way to this phone."
      />
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </CenteredScreen>
  );
}
