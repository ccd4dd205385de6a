import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { BlockingScreen } from '@/components/app/BlockingScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useMember } from '@/hooks/useMember';
import { useSessionManager } from '@/hooks/useSession';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { useTheme } from '@/theme/ThemeProvider';

/** Shown until the first sync on this device has pulled every record. */
export function RestorePage(): ReactElement {
  const member = useMember();
  const sessionManager = useSessionManager();
  const { isSyncing, error } = useStore(member.sync.status);
  const { colors } = useTheme();

  if (error && !isSyncing) {
    return (
      <BlockingScreen>
        <ErrorState
          title="We couldn’t bring your things over yet"
          message={getErrorMessage(error)}
          offline={isConnectionError(error)}
          onRetry={() => void member.sync.syncRecords()}
          secondaryAction={{
            label: 'Sign out',
            onPress: () => void sessionManager.signOut(member),
          }}
        />
      </BlockingScreen>
    );
  }
  return (
    <BlockingScreen>
      <EmptyState
        compact
        illustration="otherPhone"
        title="Getting everything ready"
        message="Your goals, rooms and journal are on their way to this phone."
      />
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </BlockingScreen>
  );
}
