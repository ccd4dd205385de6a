export interface SpeechVoice {
  id: string;
  /** Display name. Android has none and repeats `id`. */
  name: string;
  /** BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface SpeechOptions {
  /** The `id` of a listed voice, or null for the engine's default English voice. */
  voiceId: string | null;
  /** Multiple of the engine's normal rate. */
  rate: number;
}

/** The device's text-to-speech engine. */
export interface Speech {
  listVoices(): Promise<SpeechVoice[]>;
  /** Resolves when `text` has been spoken or was stopped, and rejects on an engine error. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
  stopSpeaking(): Promise<void>;
}
