import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import type { AppServices } from '@/services/device/appServices';
import { SessionManager } from '@/services/session/sessionManager';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  const sessionManager = new SessionManager(services);
  void sessionManager.loadSession();

  function App(): ReactElement {
    return (
      <AppProviders services={services} sessionManager={sessionManager}>
        <ExpoRoot context={require.context('../app')} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
