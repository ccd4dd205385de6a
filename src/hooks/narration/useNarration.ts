import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { narrationStore, startNarration, stopNarration } from '@/services/narration/narrator';

import { useNarrationSettings } from './useNarrationSettings';

interface NarrationControls {
  isSpeaking: boolean;
  /** True if the engine reported an error for the latest narration. */
  hasFailed: boolean;
  toggleNarration: () => void;
}

/** Narrates `text` until it ends or changes, the screen loses focus or the app is backgrounded. */
export function useNarration(text: string): NarrationControls {
  const { speech } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const { voice, rate } = useNarrationSettings();
  // Including `text` makes a change of text run the effect's cleanup.
  const ownerId = `${useId()}:${text}`;
  const isSpeaking = useStore(
    narrationStore,
    ({ activeNarration }) => activeNarration?.ownerId === ownerId,
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') void stopNarration(speech, ownerId);
      });
      return () => {
        subscription.remove();
        void stopNarration(speech, ownerId);
      };
    }, [speech, ownerId]),
  );

  function toggleNarration(): void {
    if (isSpeaking) {
      void stopNarration(speech, ownerId);
      return;
    }
    setHasFailed(false);
    startNarration(speech, { ownerId, text, voiceId: voice?.id ?? null, rate }).catch(() =>
      setHasFailed(true),
    );
  }

  return { isSpeaking, hasFailed, toggleNarration };
}
