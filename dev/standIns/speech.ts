import type { DeviceVoice } from '@/logic/narration/voices';
import type { Speech, SpeechOptions } from '@/services/device/speech';

const DURATION_PER_CHARACTER_MS = 70;

const DEFAULT_VOICES: DeviceVoice[] = [
  { id: 'stand-in.en-GB.Martha', name: 'Martha', language: 'en-GB' },
  { id: 'stand-in.en-GB.Daniel', name: 'Daniel', language: 'en-GB' },
  { id: 'stand-in.en-IE.Moira', name: 'Moira', language: 'en-IE' },
  { id: 'stand-in.en-US.Samantha', name: 'Samantha', language: 'en-US' },
];

export interface SpeechStandIn extends Speech {
  /** Every `speakText` call, oldest first. */
  readonly utterances: (SpeechOptions & { text: string })[];
  isSpeaking(): boolean;
}

/** A silent engine: each utterance lasts about as long as reading it aloud would. */
export function createSpeechStandIn(voices: DeviceVoice[] = DEFAULT_VOICES): SpeechStandIn {
  const utterances: SpeechStandIn['utterances'] = [];
  let finishUtterance: (() => void) | null = null;

  return {
    utterances,
    isSpeaking: () => finishUtterance !== null,
    listVoices: async () => voices,

    speakText(text, options) {
      utterances.push({ text, ...options });
      return new Promise((resolve) => {
        const durationMs = (text.length * DURATION_PER_CHARACTER_MS) / options.rate;
        const timeoutId = setTimeout(() => finishUtterance?.(), durationMs);
        finishUtterance = (): void => {
          clearTimeout(timeoutId);
          finishUtterance = null;
          resolve();
        };
      });
    },

    async stopSpeaking() {
      finishUtterance?.();
    },
  };
}
