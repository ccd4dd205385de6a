import { DEFAULT_FOCUS_SETTINGS, parseFocusSettings } from './focusSettings';

it('omits an unknown soundId', () => {
  const rain = { soundId: 'rain', volume: 0.5 };
  const sounds = [{ soundId: 'thunder', volume: 1 }, rain];

  expect(parseFocusSettings({ ...DEFAULT_FOCUS_SETTINGS, sounds }).sounds).toEqual([rain]);
});

it('replaces an unknown sceneId with the default', () => {
  const settings = parseFocusSettings({ ...DEFAULT_FOCUS_SETTINGS, sceneId: 'desert' });

  expect(settings.sceneId).toBe('sunny_room');
});
