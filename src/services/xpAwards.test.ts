import fc from 'fast-check';

import { addLocalDays, getLocalDate } from '@/logic/dates';
import { PROFILE_ID } from '@/logic/records';
import { XP_AMOUNTS } from '@/logic/xp';

import { createOnboardedStore } from '../../tests/support/stores';
import { getProgress, grantXp, revokeXp } from './xpAwards';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function completeGoalAt(store, instant) {
  jest.setSystemTime(new Date(instant));
  grantXp(store, 'goal', crypto.randomUUID());
}

it('regression case 1: counts a 25-hour day in New York as one active date', () => {
  const store = createOnboardedStore('America/New_York');

  completeGoalAt(store, '2026-11-01T04:10Z');
  completeGoalAt(store, '2026-11-02T04:50Z');

  expect(getProgress(store)).toMatchObject({
    activeDates: new Set(['2026-11-01']),
    currentStreak: 1,
    totalXp: 20,
  });
});

it('regression case 2: keeps the streak and lastActiveDate after a westward time zone change', () => {
  const store = createOnboardedStore('Pacific/Auckland');
  for (const day of [10, 11, 12]) completeGoalAt(store, `2027-01-${day}T01:00Z`);
  store.updateRecord('profile', PROFILE_ID, { timezone: 'Pacific/Honolulu' });

  completeGoalAt(store, '2027-01-12T07:00Z');

  expect(getProgress(store)).toMatchObject({ currentStreak: 3, lastActiveDate: '2027-01-12' });
});

it.each([
  ['goal', 10, 1],
  ['challenge', 15, 1],
  ['plan_step', 5, 0],
  ['exercise', 20, 0],
  ['module', 50, 0],
])('gives a %s %i XP and a streak of %i', (sourceType, totalXp, currentStreak) => {
  const store = createOnboardedStore();

  grantXp(store, sourceType, 'source');

  expect(getProgress(store)).toMatchObject({ totalXp, currentStreak });
});

describe('properties', () => {
  const parameters = { seed: 20270108, numRuns: 200 };
  const timeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  // The range contains the daylight-saving changes of Europe and North America.
  const instant = fc.date({
    min: new Date('2026-10-22'),
    max: new Date('2026-11-05'),
    noInvalidDate: true,
  });
  const sortedInstants = fc
    .array(instant, { minLength: 1, maxLength: 25, size: 'max' })
    .map((instants) => instants.toSorted((first, second) => first - second));

  it('makes totalXp the sum over completed sources, whatever the order of toggles', () => {
    const toggle = fc.tuple(fc.constantFrom(...Object.keys(XP_AMOUNTS)), fc.nat(3), fc.boolean());
    fc.assert(
      fc.property(fc.array(toggle, { maxLength: 60, size: 'max' }), (toggles) => {
        const store = createOnboardedStore();
        const xpBySource = new Map();

        for (const [sourceType, sourceIndex, isCompleted] of toggles) {
          (isCompleted ? grantXp : revokeXp)(store, sourceType, String(sourceIndex));
          xpBySource.set(sourceType + sourceIndex, isCompleted ? XP_AMOUNTS[sourceType] : 0);
        }

        const expectedXp = [...xpBySource.values()].reduce((sum, xp) => sum + xp, 0);
        expect(getProgress(store).totalXp).toBe(expectedXp);
      }),
      parameters,
    );
  });

  it('agrees with the incremental streak rule in every time zone', () => {
    fc.assert(
      fc.property(timeZone, sortedInstants, (zone, instants) => {
        const store = createOnboardedStore(zone);
        const expected = { currentStreak: 0, longestStreak: 0, lastActiveDate: null };

        for (const completedAt of instants) {
          completeGoalAt(store, completedAt);
          const date = completedAt.toLocaleDateString('sv-SE', { timeZone: zone });
          if (date === expected.lastActiveDate) continue;
          const wasActiveYesterday = expected.lastActiveDate === addLocalDays(date, -1);
          expected.currentStreak = wasActiveYesterday ? expected.currentStreak + 1 : 1;
          expected.longestStreak = Math.max(expected.longestStreak, expected.currentStreak);
          expected.lastActiveDate = date;
        }

        expect(getProgress(store)).toMatchObject(expected);
      }),
      parameters,
    );
  });

  it('never moves an active date when the time zone changes', () => {
    fc.assert(
      fc.property(timeZone, timeZone, sortedInstants, (firstZone, secondZone, instants) => {
        const store = createOnboardedStore(firstZone);
        for (const completedAt of instants) completeGoalAt(store, completedAt);

        store.updateRecord('profile', PROFILE_ID, { timezone: secondZone });

        const expectedDates = instants.map((completedAt) => getLocalDate(completedAt, firstZone));
        expect(getProgress(store).activeDates).toEqual(new Set(expectedDates));
      }),
      parameters,
    );
  });
});
