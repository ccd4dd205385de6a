import { act } from '@testing-library/react-native';

import { pressButton, pressControl, setAppState } from '../support/interactions';
import { mockPlaybackClock } from '../support/playbackClock';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('acceptance check 11: 2 sounds fade out at 5 minutes in the background with JS timers frozen', async () => {
  const { audio } = (await renderApp({ route: '/relax' })).services;
  const advancePlayback = mockPlaybackClock(audio);
  await pressControl('checkbox', 'Rain');
  await pressControl('checkbox', 'Forest');
  await pressButton(/Timer length/);
  await pressControl('radio', '5 min');
  await pressButton('Set timer');
  await pressButton('Start timer');

  await setAppState('background');
  // React's act() needs these to flush renders; setTimeout, setInterval and animation frames stop.
  jest.useFakeTimers({ doNotFake: ['performance', 'nextTick', 'queueMicrotask', 'setImmediate'] });

  await act(() => advancePlayback({ minutes: 4, seconds: 30 }));
  expect(audio.getAudibleVolumes()).toEqual({ rain: 0.7, forest: 0.7 });
  await act(() => advancePlayback({ seconds: 20 }));
  expect(audio.getAudibleVolumes()).toEqual({ rain: 0.175, forest: 0.175 });
  await act(() => advancePlayback({ seconds: 10 }));
  expect(audio.getAudibleVolumes()).toEqual({});
});
