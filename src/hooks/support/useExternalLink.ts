import { useState } from 'react';
import { Linking } from 'react-native';

/** `hasFailed` is true when no installed app could open `url`, as on a tablet without a dialler. */
export function useExternalLink(url: string): { openLink: () => void; hasFailed: boolean } {
  const [hasFailed, setHasFailed] = useState(false);

  function openLink(): void {
    setHasFailed(false);
    Linking.openURL(url).catch(() => setHasFailed(true));
  }

  return { openLink, hasFailed };
}
