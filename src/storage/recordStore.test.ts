import { clockOffsetMsValue } from './localValues';
import { RecordStore } from './recordStore';

const TIP_READ = { id: 'tip', readAt: '2027-01-01T00:00:00.000Z' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

it('corrects updatedAt by the clock offset', () => {
  const store = new RecordStore();
  store.setLocalValue(clockOffsetMsValue, -60_000);

  expect(store.saveRecord('tipRead', TIP_READ).updatedAt).toBe('2027-01-08T09:59:00.000Z');
});

it('makes an edit newer than its predecessor when the clock moves backwards', () => {
  const store = new RecordStore();
  store.saveRecord('tipRead', TIP_READ);
  jest.setSystemTime(new Date('2020-01-01'));

  expect(store.saveRecord('tipRead', TIP_READ).updatedAt).toBe('2027-01-08T10:00:00.001Z');
});

it('omits a deleted record from listRecords', () => {
  const store = new RecordStore();
  store.saveRecord('tipRead', TIP_READ);

  store.deleteRecord('tipRead', TIP_READ.id);

  expect(store.listRecords('tipRead')).toEqual([]);
});

it('does not undelete a record on updateRecord', () => {
  const store = new RecordStore();
  store.deleteRecord('tipRead', TIP_READ.id);

  store.updateRecord('tipRead', TIP_READ.id, TIP_READ);

  expect(store.getRecord('tipRead', TIP_READ.id)).toBeUndefined();
});

it('returns the same array from listRecords after another type changes', () => {
  const store = new RecordStore();
  const goals = store.listRecords('goal');

  store.saveRecord('tipRead', TIP_READ);

  expect(store.listRecords('goal')).toBe(goals);
});
