import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useToast } from '@/components/common/ToastProvider';
import { useServices } from '@/hooks/useServices';
import { narrationStore, startNarration, stopNarration } from '@/services/narration/narrator';

import { useNarrationSettings } from './useNarrationSettings';

interface NarrationControls {
  isSpeaking: boolean;
  toggleNarration: () => void;
}

/** Narrates `text` until it ends or changes, the screen loses focus or the app is backgrounded. */
export function useNarration(text: string): NarrationControls {
  const { speech } = useServices();
  const { showToast } = useToast();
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
    startNarration(speech, { ownerId, text, voiceId: voice?.id ?? null, rate }).catch(() =>
      showToast('We couldn’t read that aloud. You could try another voice in Settings.'),
    );
  }

  return { isSpeaking, toggleNarration };
}
