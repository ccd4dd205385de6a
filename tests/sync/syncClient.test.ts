import { saveGoalForm } from '@/services/goals/goalForm';
import { listGoalsForDate } from '@/services/goals/goalQueries';
import { addGoal, setGoalCompleted } from '@/services/goals/goals';
import { getToday } from '@/services/profile';
import { listChanges } from '@/services/sync/pushBatch';
import { syncPositionValue } from '@/services/sync/syncValues';
import { getProgress } from '@/services/xpAwards';

import { createAccount, openHeadlessSession } from '../support/accounts';
import { setSystemDate } from '../support/interactions';
import { seedJournalEntry } from '../support/learnFixtures';
import { createNetworkError, sendRequest } from '../support/testServices';

let account;
let phone;

beforeEach(async () => {
  account = await createAccount();
  phone = await openHeadlessSession(account);
});

async function listServerTitles() {
  const { store } = await openHeadlessSession(account);
  return store.listRecords('goal').map((goal) => goal.title);
}

it('restores more records than one page holds', async () => {
  for (let index = 0; index < 1200; index += 1) addGoal(phone.store, { title: `Goal ${index}` });

  await phone.sync.syncRecordsOrThrow();

  expect(await listServerTitles()).toHaveLength(1200);
});

it('pushes journal entries whose total size exceeds the body limit', async () => {
  for (let index = 0; index < 40; index += 1) {
    seedJournalEntry(phone.store, { text: '🌻'.repeat(20_000) });
  }

  await phone.sync.syncRecordsOrThrow();

  expect((await openHeadlessSession(account)).store.listRecords('journalEntry')).toHaveLength(40);
});

it('pushes an edit that was made while its record was in flight', async () => {
  const goal = addGoal(phone.store, { title: 'Before' });
  phone.api.defaults.adapter = jest.fn(sendRequest).mockImplementationOnce((config) => {
    phone.store.updateRecord('goal', goal.id, { title: 'After' });
    return sendRequest(config);
  });

  await phone.sync.syncRecordsOrThrow();

  expect(await listServerTitles()).toEqual(['After']);
});

async function pushInvalidAndValidGoal() {
  addGoal(phone.store, { title: '' });
  addGoal(phone.store, { title: 'Valid' });
  await phone.sync.syncRecordsOrThrow();
}

it('keeps a rejected record on the phone', async () => {
  await pushInvalidAndValidGoal();

  expect(listChanges(phone.store, 'rejected')).toMatchObject([
    { entry: { record: { title: '' } } },
  ]);
});

it('syncs the other records of a batch that has a rejected record', async () => {
  await pushInvalidAndValidGoal();

  expect(await listServerTitles()).toEqual(['Valid']);
});

it('gives XP once for a repeating goal that two phones complete', async () => {
  saveGoalForm(
    phone.store,
    {},
    { title: 'Wash up', roomId: null, weekdays: [0, 1, 2, 3, 4, 5, 6] },
  );
  await phone.sync.syncRecordsOrThrow();
  const secondPhone = await openHeadlessSession(account);

  for (const { store } of [phone, secondPhone]) {
    setGoalCompleted(store, listGoalsForDate(store, getToday(store))[0], true);
  }
  for (const { sync } of [phone, secondPhone, phone]) await sync.syncRecordsOrThrow();

  expect([phone, secondPhone].map(({ store }) => getProgress(store).totalXp)).toEqual([10, 10]);
});

it('stamps edits with the server time when the device clock is a day slow', async () => {
  const serverTimeMs = Date.now();
  setSystemDate(serverTimeMs - 86_400_000);
  await phone.sync.syncRecordsOrThrow();

  const goal = addGoal(phone.store, { title: 'Wash up' });

  expect(Math.abs(Date.parse(goal.updatedAt) - serverTimeMs)).toBeLessThan(60_000);
});

it('pushes synced records again when syncEpoch changes', async () => {
  const record = addGoal(phone.store, { title: 'Missing from the backup' });
  phone.store.putEntries('goal', [{ record, syncState: 'synced' }]);
  phone.api.interceptors.response.use((response) => ({
    ...response,
    data: { ...response.data, syncEpoch: '00000000-0000-4000-8000-000000000000' },
  }));

  await phone.sync.syncRecordsOrThrow();

  expect(await listServerTitles()).toEqual(['Missing from the backup']);
});

it('does not store the cursor when the pulled records cannot be written', async () => {
  const expectedPosition = phone.store.getLocalValue(syncPositionValue);
  addGoal(phone.store, { title: 'Wash up' });
  jest.spyOn(phone.persister, 'flushChanges').mockResolvedValue(false);

  await phone.sync.syncRecordsOrThrow();

  expect(phone.store.getLocalValue(syncPositionValue)).toEqual(expectedPosition);
});

it('ignores a tombstone of an unknown record type', async () => {
  const tombstones = [{ type: 'futureType', id: 'id', deletedAt: '2027-01-01T00:00:00.000Z' }];
  phone.api.interceptors.response.use((response) => ({
    ...response,
    data: { ...response.data, tombstones },
  }));

  expect(await phone.sync.syncRecords()).toBe(true);
});

it('allows a transfer of 1 MB at 20 kB/s', async () => {
  const transferDurationMs = 50_000;
  phone.api.defaults.adapter = async (config) => {
    if (config.timeout < transferDurationMs) throw createNetworkError(config);
    return sendRequest(config);
  };

  expect(await phone.sync.syncRecords()).toBe(true);
});
