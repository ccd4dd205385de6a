import * as ExpoSpeech from 'expo-speech';

import { splitText } from '@/logic/narration/splitText';
import type { Speech, SpeechOptions } from '@/services/device/speech';

function enqueueUtterance(text: string, { voiceId, rate }: SpeechOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text, {
      // Android accepts only a bare language code; with `en-GB` it uses the device's language.
      language: 'en',
      voice: voiceId ?? undefined,
      rate,
      // On iOS the app's default audio session is muted by the silent switch.
      useApplicationAudioSession: false,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export function createExpoSpeech(): Speech {
  return {
    async listVoices() {
      const voices = await ExpoSpeech.getAvailableVoicesAsync();
      return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
    },

    async speakText(text, options) {
      // Android drops text longer than maxSpeechInputLength without calling onError.
      const chunks = splitText(text, ExpoSpeech.maxSpeechInputLength);
      await Promise.all(chunks.map((chunk) => enqueueUtterance(chunk, options)));
    },

    stopSpeaking: ExpoSpeech.stop,
  };
}
