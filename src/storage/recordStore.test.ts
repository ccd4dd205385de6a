import { clockOffsetMsValue } from './localValues';
import { RecordStore } from './recordStore';

const tipRead = { id: 'tip', readAt: '2027-01-01T00:00:00.000Z' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00.000Z') }));
afterEach(() => jest.useRealTimers());

it('corrects updatedAt by the clock offset', () => {
  const store = new RecordStore();
  store.setLocalValue(clockOffsetMsValue, -60_000);

  expect(store.saveRecord('tipRead', tipRead).updatedAt).toBe('2027-01-08T09:59:00.000Z');
});

it('makes an edit newer than its predecessor when the clock moves backwards', () => {
  const store = new RecordStore();
  store.saveRecord('tipRead', tipRead);
  jest.setSystemTime(new Date('2020-01-01'));

  expect(store.saveRecord('tipRead', tipRead).updatedAt).toBe('2027-01-08T10:00:00.001Z');
});

it('omits a deleted record from listRecords', () => {
  const store = new RecordStore();
  store.saveRecord('tipRead', tipRead);

  store.deleteRecord('tipRead', tipRead.id);

  expect(store.listRecords('tipRead')).toEqual([]);
});

it('does not undelete a record on updateRecord', () => {
  const store = new RecordStore();
  store.deleteRecord('tipRead', tipRead.id);

  store.updateRecord('tipRead', tipRead.id, tipRead);

  expect(store.getRecord('tipRead', tipRead.id)).toBeUndefined();
});

it('returns the same array from listRecords after another type changes', () => {
  const store = new RecordStore();
  const goals = store.listRecords('goal');

  store.saveRecord('tipRead', tipRead);

  expect(store.listRecords('goal')).toBe(goals);
});
