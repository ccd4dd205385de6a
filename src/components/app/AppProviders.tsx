import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '@/components/common/ToastProvider';
import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import { useSessionSelector } from '@/hooks/useSessionSelector';
import type { AppServices } from '@/services/device/appServices';
import type { SessionManager } from '@/services/session/sessionManager';
import { themePreferenceValue } from '@/services/settings/themePreference';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { QueryProvider } from './QueryProvider';
import { SystemThemeSync } from './SystemThemeSync';

interface AppProvidersProps {
  services: AppServices;
  sessionManager: SessionManager;
  children: ReactNode;
}

export function AppProviders({
  services,
  sessionManager,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SessionContext value={sessionManager}>
          <QueryProvider>
            <PreferredThemeProvider>
              <ToastProvider>{children}</ToastProvider>
            </PreferredThemeProvider>
          </QueryProvider>
        </SessionContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function PreferredThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useSessionSelector((store) => store.getLocalValue(themePreferenceValue));
  return (
    <ThemeProvider preference={preference}>
      <SystemThemeSync preference={preference} />
      {children}
    </ThemeProvider>
  );
}
