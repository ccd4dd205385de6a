import { addLocalDays } from '@/logic/dates';
import { saveExercise } from '@/services/learn/exercises';
import { accountStatusValue } from '@/services/sync/syncValues';
import { grantXp, revokeXp } from '@/services/xpAwards';

import {
  getExercise,
  REFLECTION_ID,
  THOUGHT_RECORD_ID,
} from '../../../tests/support/learnFixtures';
import { createOnboardedStore, seedActiveDates } from '../../../tests/support/stores';
import { awardBadges } from './badges';

function seedDailyGoals(store, dayCount) {
  seedActiveDates(
    store,
    Array.from({ length: dayCount }, (_, index) => addLocalDays('2026-03-01', index)),
  );
}

function seedSeverityDrop(store, drop) {
  store.saveRecord('roomPhoto', {
    id: 'before',
    roomId: 'hall',
    kind: 'before',
    severity: 4,
    takenAt: '2026-03-01T12:00:00.000Z',
  });
  store.saveRecord('roomPhoto', {
    id: 'after',
    roomId: 'hall',
    kind: 'after',
    severity: 4 - drop,
    takenAt: '2026-03-02T12:00:00.000Z',
  });
}

function seedEntries(store, entryCount, exerciseId = THOUGHT_RECORD_ID) {
  for (let index = 0; index < entryCount; index += 1) {
    saveExercise(store, getExercise(exerciseId), { mood: 3, answers: {}, text: '' });
  }
}

function seedReplyCount(store, authoredReplyCount) {
  store.setLocalValue(accountStatusValue, {
    ...accountStatusValue.defaultValue,
    authoredReplyCount,
  });
}

describe.each([
  { badgeId: 'first-step', target: 1, seed: seedDailyGoals },
  { badgeId: '7-day-streak', target: 7, seed: seedDailyGoals },
  { badgeId: '30-day-streak', target: 30, seed: seedDailyGoals },
  { badgeId: 'room-turned-around', target: 2, seed: seedSeverityDrop },
  { badgeId: 'thought-reframer', target: 10, seed: seedEntries },
  { badgeId: 'supporter', target: 10, seed: seedReplyCount },
])('$badgeId', ({ badgeId, target, seed }) => {
  it(`is not awarded at ${target - 1}`, () => {
    const store = createOnboardedStore();
    seed(store, target - 1);

    expect(awardBadges(store)).not.toContain(badgeId);
  });

  it(`is awarded at ${target}`, () => {
    const store = createOnboardedStore();
    seed(store, target);

    expect(awardBadges(store)).toContain(badgeId);
  });
});

it('does not count a challenge for first-step', () => {
  const store = createOnboardedStore();
  grantXp(store, 'challenge', '2026-03-01');

  expect(awardBadges(store)).toEqual([]);
});

it('does not count reflections for thought-reframer', () => {
  const store = createOnboardedStore();
  seedEntries(store, 10, REFLECTION_ID);

  expect(awardBadges(store)).toEqual([]);
});

it('counts a deleted thought record for thought-reframer', () => {
  const store = createOnboardedStore();
  seedEntries(store, 10);

  store.deleteRecord('journalEntry', store.listRecords('journalEntry')[0].id);

  expect(awardBadges(store)).toEqual(['thought-reframer']);
});

it('awards a badge once', () => {
  const store = createOnboardedStore();
  grantXp(store, 'goal', 'goal-1');
  awardBadges(store);

  expect(awardBadges(store)).toEqual([]);
});

it('keeps a badge after its goal is uncompleted', () => {
  const store = createOnboardedStore();
  grantXp(store, 'goal', 'goal-1');
  awardBadges(store);

  revokeXp(store, 'goal', 'goal-1');
  awardBadges(store);

  expect(store.getRecord('userBadge', 'first-step')).toBeDefined();
});
