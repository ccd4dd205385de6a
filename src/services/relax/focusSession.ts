import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SceneId } from '@/data/scenes';
import type { SoundId } from '@/data/sounds';
import { DEFAULT_FOCUS_SETTINGS, type FocusSettings } from '@/logic/relax/focusSettings';
import { hasSound, toggleMixSound, type MixSound } from '@/logic/relax/mix';
import { createFocusTimer, type FocusTimer } from '@/logic/relax/timer';
import { calculateTrackVolumes } from '@/logic/relax/trackVolumes';
import type { AudioService } from '@/services/device/audio';

import { createMixer } from './mixer';

export interface FocusSessionState extends FocusSettings {
  playbackStatus: 'stopped' | 'playing' | 'paused';
  playbackError: unknown;
  /** Null when no timer has been started; sounds can play without one. */
  timer: FocusTimer | null;
  /** The duration of the timer that just finished, until the member dismisses the result. */
  finishedMinutes: number | null;
  /** The id of the goal or plan step that the member chose to work on. */
  taskId: string | null;
  isNarrating: boolean;
}

export interface FocusSession {
  store: StoreApi<FocusSessionState>;
  toggleSound: (soundId: SoundId) => void;
  setSoundVolume: (soundId: SoundId, volume: number) => void;
  setTimerMinutes: (timerMinutes: number) => void;
  setSceneId: (sceneId: SceneId) => void;
  setTaskId: (taskId: string | null) => void;
  setIsNarrating: (isNarrating: boolean) => void;
  /** Plays the sounds of `settings`. A timer that has already started continues from its remaining time. */
  applySettings: (settings: FocusSettings) => void;
  startTimer: (minutes: number) => void;
  startPlayback: () => void;
  pausePlayback: () => void;
  /** Releases the players and discards the timer. The mix stays selected. */
  stopPlayback: () => void;
  dismissFinishedTimer: () => void;
}

/** Owns the mixer and the timer outside React, so that they do not depend on any mounted screen. */
export function createFocusSession(
  audio: AudioService,
  initialState: Partial<FocusSessionState> = {},
): FocusSession {
  const store = createStore<FocusSessionState>(() => ({
    ...DEFAULT_FOCUS_SETTINGS,
    playbackStatus: 'stopped',
    playbackError: null,
    timer: null,
    finishedMinutes: null,
    taskId: null,
    isNarrating: false,
    ...initialState,
  }));
  const { getState, setState } = store;
  const mixer = createMixer(audio, { onStatusUpdate: handleStatusUpdate, onError: handleError });
  /** The monotonic time up to which the timer has been counted; null unless playing. */
  let lastUpdateMs: number | null = null;

  function updatePlayback(changes: Partial<FocusSessionState>): void {
    setState(changes);
    if (getState().playbackStatus === 'stopped') return;
    try {
      mixer.setTrackVolumes(calculateTrackVolumes(getState()));
    } catch (error) {
      handleError(error);
    }
  }

  function stopMixer(changes: Partial<FocusSessionState>): void {
    mixer.stop();
    lastUpdateMs = null;
    setState({ ...changes, playbackStatus: 'stopped' });
  }

  // The timer is kept, so that a retry continues from the remaining time.
  function handleError(playbackError: unknown): void {
    stopMixer({ playbackError });
  }

  // Android suspends JS timers in the background, so playback events drive the countdown and fade.
  function handleStatusUpdate(isPlaying: boolean): void {
    if (!isPlaying) {
      lastUpdateMs = null;
      setState({ playbackStatus: 'paused' });
      return;
    }
    const nowMs = performance.now();
    const elapsedMs = nowMs - (lastUpdateMs ?? nowMs);
    lastUpdateMs = nowMs;

    const { timer } = getState();
    if (timer && timer.remainingMs <= elapsedMs) {
      stopMixer({ timer: null, finishedMinutes: timer.durationMinutes });
      return;
    }
    updatePlayback({
      playbackStatus: 'playing',
      timer: timer && { ...timer, remainingMs: timer.remainingMs - elapsedMs },
    });
  }

  function startPlayback(): void {
    updatePlayback({ playbackStatus: 'playing', playbackError: null, finishedMinutes: null });
    audio
      .enableBackgroundPlayback()
      .then(() => {
        // The member may have paused, stopped or signed out while the promise was pending.
        if (getState().playbackStatus === 'playing') {
          mixer.play();
        }
      })
      .catch(handleError);
  }

  function stopPlayback(): void {
    stopMixer({ timer: null, playbackError: null });
  }

  function setSounds(sounds: MixSound[], { shouldPlay }: { shouldPlay: boolean }): void {
    updatePlayback({ sounds });
    // Changing the mix must not resume or stop a timer.
    if (getState().timer) return;
    if (sounds.length === 0) {
      stopPlayback();
    } else if (shouldPlay) {
      startPlayback();
    }
  }

  return {
    store,
    toggleSound: (soundId) => {
      const sounds = toggleMixSound(getState().sounds, soundId);
      setSounds(sounds, { shouldPlay: hasSound(sounds, soundId) });
    },
    setSoundVolume: (soundId, volume) =>
      updatePlayback({
        sounds: getState().sounds.map((sound) =>
          sound.soundId === soundId ? { soundId, volume } : sound,
        ),
      }),
    setTimerMinutes: (timerMinutes) => setState({ timerMinutes }),
    setSceneId: (sceneId) => setState({ sceneId }),
    setTaskId: (taskId) => setState({ taskId }),
    setIsNarrating: (isNarrating) => updatePlayback({ isNarrating }),
    applySettings: ({ sounds, timerMinutes, sceneId }) => {
      setState({ timerMinutes, sceneId });
      setSounds(sounds, { shouldPlay: true });
      if (getState().timer) {
        startPlayback();
      }
    },
    startTimer: (minutes) => {
      lastUpdateMs = null;
      setState({ timer: createFocusTimer(minutes) });
      startPlayback();
    },
    startPlayback,
    pausePlayback: () => {
      setState({ playbackStatus: 'paused' });
      mixer.pause();
    },
    stopPlayback,
    dismissFinishedTimer: () => setState({ finishedMinutes: null }),
  };
}
