import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { BlockingScreen } from '@/components/app/BlockingScreen';
import { ErrorState } from '@/components/common/ErrorState';

export function UnexpectedErrorPage({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <BlockingScreen>
      <ErrorState
        title="Something went wrong"
        message="It wasn’t anything you did, and what you’ve saved is safe."
        onRetry={() => void retry()}
      />
    </BlockingScreen>
  );
}
