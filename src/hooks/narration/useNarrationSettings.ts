import { useLocalValue } from '@/hooks/useLocalValue';
import type { NarrationVoice } from '@/logic/narration/voices';
import { narrationSettingsValue } from '@/services/narration/narrationSettings';

import { useNarrationVoices } from './useNarrationVoices';

interface NarrationSettings {
  /** Undefined selects the default voice, which also replaces a saved voice that was uninstalled. */
  voice: NarrationVoice | undefined;
  rate: number;
}

export function useNarrationSettings(): NarrationSettings {
  const { voiceId, rate } = useLocalValue(narrationSettingsValue);
  const { data: voices } = useNarrationVoices();
  return { voice: voices?.find(({ id }) => id === voiceId), rate };
}
