import { useState } from 'react';

interface ExternalApp {
  openApp: () => void;
  /** True when `launchApp` rejected, as it does on a tablet without a dialler. */
  hasFailed: boolean;
}

export function useExternalApp(launchApp: () => Promise<unknown>): ExternalApp {
  const [hasFailed, setHasFailed] = useState(false);

  function openApp(): void {
    setHasFailed(false);
    launchApp().catch(() => setHasFailed(true));
  }

  return { openApp, hasFailed };
}
