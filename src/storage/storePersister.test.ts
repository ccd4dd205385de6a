import { createMemoryStorage } from '../../dev/standIns/keyValueStorage';
import { countDrafts } from '../../tests/support/stores';
import { removeDraft, saveDraft } from './drafts';
import { RecordStore } from './recordStore';
import { readMemberData, removeMemberData } from './storageFormat';
import { StorePersister } from './storePersister';

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

async function openStore(userId = 'owner') {
  const store = new RecordStore(await readMemberData(storage, userId));
  return { store, persister: new StorePersister(storage, userId, store) };
}

async function storeGoal(userId = 'owner') {
  const { store, persister } = await openStore(userId);
  store.saveRecord('goal', { id: 'goal', title: 'Open three letters' });
  await persister.flushChanges();
  return { store, persister };
}

it('restores a saved record', async () => {
  await storeGoal();

  const { store } = await openStore();

  expect(store.getRecord('goal', 'goal').title).toBe('Open three letters');
});

it('gives another userId no records', async () => {
  await storeGoal();

  expect((await openStore('outsider')).store.listRecords('goal')).toEqual([]);
});

it("keeps a member's records when another member's data is removed", async () => {
  await storeGoal('owner');
  await storeGoal('outsider');

  await removeMemberData(storage, 'outsider');

  expect((await openStore('owner')).store.listRecords('goal')).toHaveLength(1);
});

it('keeps no text of a deleted record', async () => {
  const { store, persister } = await storeGoal();

  store.deleteRecord('goal', 'goal');
  await persister.flushChanges();

  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(
    'letters',
  );
});

it.each([0, 5000])(
  'writes 2 keys in 1 call for a goal and its award among %i goals',
  async (goalCount) => {
    const { store, persister } = await openStore();
    for (let index = 0; index < goalCount; index += 1) store.saveRecord('goal', { id: `${index}` });
    await persister.flushChanges();
    const multiSet = jest.spyOn(storage, 'multiSet');

    store.saveRecord('goal', { id: 'new' });
    store.saveRecord('xpAward', { id: 'goal:new' });
    await persister.flushChanges();

    expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([2]);
  },
);

it('reports a failed write', async () => {
  const { store, persister } = await openStore();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  store.saveRecord('goal', { id: 'goal' });
  await persister.flushChanges();

  expect(persister.status.getState().hasWriteFailed).toBe(true);
});

it('repeats a failed write on the next flush', async () => {
  const { store, persister } = await openStore();
  const multiSet = jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  store.saveRecord('goal', { id: 'goal' });
  await persister.flushChanges();

  multiSet.mockRestore();
  await persister.flushChanges();

  expect((await openStore()).store.listRecords('goal')).toHaveLength(1);
});

it('keeps the stored draft when the write of its record fails', async () => {
  const { store, persister } = await openStore();
  saveDraft(store, 'goal', { title: 'Open' }, { title: '' });
  await persister.flushChanges();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  store.saveRecord('goal', { id: 'goal' });
  removeDraft(store, 'goal');
  await persister.flushChanges();

  expect(countDrafts((await openStore()).store)).toBe(1);
});

it('rejects data with an unknown formatVersion', async () => {
  await storage.multiSet([['member:owner:formatVersion', '2']]);

  await expect(openStore()).rejects.toThrow('formatVersion must be 1, got 2');
});

it('removes a draft that a failed write had stored', async () => {
  const { store, persister } = await openStore();
  const { multiSet } = storage;
  storage.multiSet = async (entries) => {
    await multiSet(entries);
    throw new Error('disk full');
  };
  saveDraft(store, 'goal', { title: 'Open' }, { title: '' });
  await persister.flushChanges();

  storage.multiSet = multiSet;
  removeDraft(store, 'goal');
  await persister.flushChanges();

  expect(countDrafts((await openStore()).store)).toBe(0);
});

it('repeats a failed write on close', async () => {
  const { store, persister } = await openStore();
  const multiSet = jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  store.saveRecord('goal', { id: 'goal' });
  await persister.flushChanges();

  multiSet.mockRestore();
  await persister.close();

  expect((await openStore()).store.listRecords('goal')).toHaveLength(1);
});

it('writes a small shard above the inline limit of iOS', async () => {
  const { store, persister } = await openStore();
  const multiSet = jest.spyOn(storage, 'multiSet');

  store.deleteRecord('goal', 'goal');
  await persister.flushChanges();

  const [[, json]] = multiSet.mock.lastCall[0];
  expect(json.length).toBeGreaterThan(1024);
});

it('treats a listed key without a value as removed', async () => {
  await storeGoal();
  const keys = [...(await storage.getAllKeys()), 'member:owner:local:draft:goal'];
  jest.spyOn(storage, 'getAllKeys').mockResolvedValue(keys);

  expect(countDrafts((await openStore()).store)).toBe(0);
});
