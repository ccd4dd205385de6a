import { createStore } from 'zustand';

import type { Speech, SpeechOptions } from '@/services/device/speech';

interface Narration {
  /** Identifies the control that started the narration. */
  ownerId: string;
}

/** The device has one speech engine, so at most one narration is active. */
export const narrationStore = createStore<{ activeNarration: Narration | null }>(() => ({
  activeNarration: null,
}));

/** Replaces any active narration with `text`. Resolves when it ends or is stopped. */
export async function startNarration(
  speech: Speech,
  { ownerId, text, ...options }: SpeechOptions & { ownerId: string; text: string },
): Promise<void> {
  const narration = { ownerId };
  const isActive = (): boolean => narrationStore.getState().activeNarration === narration;

  narrationStore.setState({ activeNarration: narration });
  try {
    // The engine queues utterances, so the previous one must be stopped first.
    await speech.stopSpeaking();
    if (isActive()) {
      await speech.speakText(text, options);
    }
  } finally {
    if (isActive()) {
      narrationStore.setState({ activeNarration: null });
    }
  }
}

/** Stops the active narration if `ownerId` started it. */
export async function stopNarration(speech: Speech, ownerId: string): Promise<void> {
  if (narrationStore.getState().activeNarration?.ownerId === ownerId) {
    narrationStore.setState({ activeNarration: null });
    await speech.stopSpeaking();
  }
}

/** Calls `listener` whenever narration starts or ends. Returns the unsubscribe function. */
export function subscribeToNarration(listener: (isSpeaking: boolean) => void): () => void {
  return narrationStore.subscribe(({ activeNarration }) => listener(activeNarration !== null));
}
