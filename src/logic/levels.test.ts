import { calculateLevel, getPetStage } from './levels';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [505, 6],
])('gives totalXp %i level %i', (totalXp, expectedLevel) => {
  expect(calculateLevel(totalXp)).toBe(expectedLevel);
});

it.each([
  [1, 'egg'],
  [2, 'egg'],
  [3, 'baby'],
  [5, 'baby'],
  [6, 'young'],
  [10, 'young'],
  [11, 'adult'],
])('gives level %i the %s stage', (level, expectedStage) => {
  expect(getPetStage(level)).toBe(expectedStage);
});
