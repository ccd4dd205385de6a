/** SYNC_SEED_COUNT and SYNC_FIRST_SEED select the random histories; the default is seeds 1 to 5. */
import fc from 'fast-check';

import { groupBy, sortBy } from '@/logic/collections';
import { getAwardId } from '@/logic/xp';
import { listUnsyncedChanges } from '@/services/sync/pushBatch';
import { getProgress, grantXp, revokeXp } from '@/services/xpAwards';
import { getEntry } from '@/storage/shards';

import { createAccount, openHeadlessSession } from '../support/accounts';
import { seedJournalEntry } from '../support/learnFixtures';
import { getPhoneTimeMs, getRealTimeMs, NETWORK_FAULTS, SimulatedPhone } from './simulatedPhone';

const DAY_MS = 86_400_000;
const MAX_TIMESTAMP_ERROR_MS = 10_000;
const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seeds = Array.from(
  { length: Number(process.env.SYNC_SEED_COUNT ?? 5) },
  (_, index) => firstSeed + index,
);

const EDITS = {
  writeEntry: (store, id) => seedJournalEntry(store, { id, text: crypto.randomUUID() }),
  deleteEntry: (store, id) => store.deleteRecord('journalEntry', id),
  completeGoal: (store, id) => grantXp(store, 'goal', id),
  uncompleteGoal: (store, id) => revokeXp(store, 'goal', id),
};

const EVENTS = {
  syncRecords: (phone, { fault }) => phone.syncWithFault(fault),
  deliverMessages: (phone) => phone.deliverDelayedMessages(),
  restartApp: (phone) => phone.restartApp(),
  changeClock: (phone, { clockSkewMs }) => Object.assign(phone, { clockSkewMs }),
};

/** Operations on one phone and record that random histories would rarely generate in this order. */
const SEQUENCES = {
  editRecordInFlight: [
    { name: 'writeEntry' },
    { name: 'syncRecords', fault: 'delayed_response' },
    { name: 'writeEntry' },
    { name: 'deliverMessages' },
  ],
};

const OPERATION_NAMES = [
  ...Object.keys(SEQUENCES),
  ...Object.keys(EDITS),
  ...Array(4).fill('syncRecords'),
  'deliverMessages',
  'restartApp',
];

function expandSequence(operation) {
  return SEQUENCES[operation.name]?.map((step) => ({ ...operation, ...step })) ?? [operation];
}

function generateHistory(seed, operationNames) {
  const clockSkewMs = fc.integer({ min: -DAY_MS, max: DAY_MS });
  const operation = fc.record({
    name: fc.constantFrom(...operationNames),
    phoneIndex: fc.nat(2),
    recordId: fc.constantFrom('a', 'b', 'c'),
    fault: fc.constantFrom(...NETWORK_FAULTS),
    clockSkewMs,
  });
  return {
    clockSkews: fc.sample(clockSkewMs, { seed, numRuns: 3, unbiased: true }),
    operations: fc.sample(operation, { seed, numRuns: 50, unbiased: true }).flatMap(expandSequence),
  };
}

/** Applies an edit, and returns the record versions that it wrote. */
function applyEdit(store, { name, recordId }) {
  const listEntries = () => [
    getEntry(store.getCollection('journalEntry'), recordId),
    getEntry(store.getCollection('xpAward'), getAwardId('goal', recordId)),
  ];
  const previousEntries = listEntries();
  EDITS[name](store, recordId);
  return listEntries()
    .filter((entry) => !previousEntries.includes(entry))
    .map(({ record }) => ({ record, realTimeMs: getRealTimeMs() }));
}

/** Returns every version written, and the final stores of the three phones and of a new phone. */
async function runHistory({ clockSkews, operations }) {
  const account = await createAccount();
  const phones = clockSkews.map((clockSkewMs) => new SimulatedPhone(account, clockSkewMs));
  for (const phone of phones) {
    await phone.restartApp();
    await phone.syncWithFault('none');
  }

  const versions = [];
  for (const operation of operations) {
    const phone = phones[operation.phoneIndex];
    if (operation.name in EVENTS) await EVENTS[operation.name](phone, operation);
    else versions.push(...phone.runOnPhone((store) => applyEdit(store, operation)));
  }

  for (const phone of phones) await phone.deliverDelayedMessages();
  for (const phone of [...phones, ...phones]) await phone.syncWithFault('none');
  const sessions = [await openHeadlessSession(account), ...phones.map((phone) => phone.session)];
  return { versions, stores: sessions.map((session) => session.store) };
}

function listFinalRecords(store) {
  const records = [...store.listRecords('journalEntry'), ...store.listRecords('xpAward')];
  return sortBy(records, (record) => record.id);
}

function expectConvergence([restoredStore, ...phoneStores]) {
  for (const store of phoneStores) {
    expect(listFinalRecords(store)).toEqual(listFinalRecords(restoredStore));
    expect(listUnsyncedChanges(store)).toEqual([]);
  }
}

/** Versions with equal timestamps are equally new, so each of them is an acceptable winner. */
function expectNewestVersions(store, versions) {
  let expectedXp = 0;
  for (const [id, records] of groupBy(
    versions.map(({ record }) => record),
    (record) => record.id,
  )) {
    const [{ updatedAt }] = sortBy(records, (record) => record.updatedAt, 'descending');
    const winners = records
      .filter((record) => record.updatedAt === updatedAt)
      .map((record) => (record.isDeleted ? undefined : record));
    const finalRecord = listFinalRecords(store).find((record) => record.id === id);
    expect(winners).toContainEqual(finalRecord);
    if (finalRecord && id.startsWith('goal:')) expectedXp += 10;
  }
  expect(getProgress(store).totalXp).toBe(expectedXp);
}

function expectCorrectedTimestamps(versions) {
  for (const { record, realTimeMs } of versions) {
    expect(Math.abs(Date.parse(record.updatedAt) - realTimeMs)).toBeLessThan(
      MAX_TIMESTAMP_ERROR_MS,
    );
  }
}

beforeEach(() => jest.spyOn(Date, 'now').mockImplementation(getPhoneTimeMs));
afterEach(() => jest.restoreAllMocks());

it.each(seeds)('converges on the newest edits with skewed clocks (seed %i)', async (seed) => {
  const { stores, versions } = await runHistory(generateHistory(seed, OPERATION_NAMES));

  expectConvergence(stores);
  expectCorrectedTimestamps(versions);
  expectNewestVersions(stores[0], versions);
});

// A clock that changes between syncs hides the true order of edits, so only convergence holds.
it.each(seeds)('converges when clocks change between syncs (seed %i)', async (seed) => {
  const { stores } = await runHistory(generateHistory(seed, [...OPERATION_NAMES, 'changeClock']));

  expectConvergence(stores);
});
