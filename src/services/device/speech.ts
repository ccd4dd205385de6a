import type { DeviceVoice } from '@/logic/narration/voices';

export interface SpeechOptions {
  /** The `id` of a listed voice, or null for the engine's default English voice. */
  voiceId: string | null;
  /** Multiple of the engine's normal rate. */
  rate: number;
}

/** The device's text-to-speech engine. */
export interface Speech {
  listVoices(): Promise<DeviceVoice[]>;
  /** Resolves when `text` has been spoken or was stopped, and rejects on an engine error. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
  stopSpeaking(): Promise<void>;
}
