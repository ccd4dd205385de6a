import { describeMix } from './mix';

it.each([
  [[], 'Quiet time'],
  [['brown_noise'], 'Brown noise'],
  [['rain', 'fan', 'forest'], 'Rain, Fan & Forest'],
])('describes %j as "%s"', (soundIds, expectedText) => {
  expect(describeMix(soundIds.map((soundId) => ({ soundId, volume: 1 })))).toBe(expectedText);
});
