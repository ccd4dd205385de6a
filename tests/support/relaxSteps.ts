import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl } from './interactions';
import { mockPlaybackClock } from './playbackClock';
import { renderApp } from './renderApp';

export async function renderRelax(options = {}) {
  const app = await renderApp({ route: '/relax', ...options });
  const { audio } = app.services;
  const advanceClock = mockPlaybackClock(audio);
  return { app, audio, advancePlayback: (duration) => act(() => advanceClock(duration)) };
}

export async function toggleSounds(...soundNames) {
  for (const soundName of soundNames) await pressControl('checkbox', soundName);
}

export function navigateTo(route) {
  return act(async () => router.navigate(route));
}
