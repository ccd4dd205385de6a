import { getProgress, grantXp, revokeXp } from '@/services/xpAwards';
import { listAllEntries } from '@/storage/shards';

import { createOnboardedStore, seedXp } from '../../../tests/support/stores';
import { celebrationQueueValue, dismissCelebration, grantRewards } from './celebrations';

function createRestoredStore(totalXp) {
  const store = createOnboardedStore();
  seedXp(store, totalXp);
  grantRewards(store);
  return store;
}

function completeSource(store, sourceType) {
  grantXp(store, sourceType, 'source-1');
  grantRewards(store);
}

function uncompleteSource(store, sourceType) {
  revokeXp(store, sourceType, 'source-1');
  grantRewards(store);
}

function getQueue(store) {
  return store.getLocalValue(celebrationQueueValue);
}

it('queues nothing for restored progress', () => {
  expect(getQueue(createRestoredStore(1000))).toEqual([]);
});

it('queues growth instead of levelUp when the stage changes', () => {
  const store = createRestoredStore(195);

  completeSource(store, 'plan_step');

  expect(getQueue(store)).toEqual([{ kind: 'growth', level: 3, previousStage: 'egg' }]);
});

it('queues the level, then the accessory, then the badge', () => {
  const store = createRestoredStore(395);

  completeSource(store, 'goal');

  expect(getQueue(store)).toEqual([
    { kind: 'levelUp', level: 5 },
    { kind: 'accessory', accessoryId: 'scarf' },
    { kind: 'badge', badgeId: 'first-step' },
  ]);
});

it('does not queue a level again after totalXp decreases and increases', () => {
  const store = createRestoredStore(95);
  completeSource(store, 'plan_step');
  dismissCelebration(store);

  uncompleteSource(store, 'plan_step');
  completeSource(store, 'plan_step');

  expect(getQueue(store)).toEqual([]);
});

it('does not queue a level that another device reached', () => {
  const store = createRestoredStore(95);
  const pulledEntries = listAllEntries(createRestoredStore(100).getCollection('xpAward')).map(
    ({ record }) => ({ record, syncState: 'synced' }),
  );

  store.putEntries('xpAward', pulledEntries);
  grantRewards(store);

  expect(getQueue(store)).toEqual([]);
});

it('keeps an accessory after the level decreases', () => {
  const store = createRestoredStore(395);
  completeSource(store, 'plan_step');

  uncompleteSource(store, 'plan_step');

  expect(store.getRecord('accessoryUnlock', 'scarf')).toBeDefined();
});

it('regression case 5: toggling a goal ten times from 495 XP ends at 505 XP, level 6 and one accessory', () => {
  const store = createRestoredStore(495);

  for (let index = 0; index < 10; index += 1) {
    completeSource(store, 'goal');
    uncompleteSource(store, 'goal');
  }
  completeSource(store, 'goal');

  expect(getProgress(store)).toMatchObject({ totalXp: 505, level: 6 });
  expect(store.listRecords('accessoryUnlock')).toHaveLength(1);
});
