import { listArchiveDayOffsets } from './challengeArchive';

describe('listArchiveDayOffsets', () => {
  it('lists only today on the join date', () => {
    expect(listArchiveDayOffsets('2027-01-08', '2027-01-08', [])).toEqual([0]);
  });

  it('lists every day back to the join date, newest first', () => {
    expect(listArchiveDayOffsets('2026-12-30', '2027-01-02', [])).toEqual([0, -1, -2, -3]);
  });

  it('includes a completed date after today, following a westward time zone change', () => {
    expect(listArchiveDayOffsets('2027-01-08', '2027-01-08', ['2027-01-09'])).toEqual([1, 0]);
  });

  it('includes a completed date before the join date, following an eastward change', () => {
    expect(listArchiveDayOffsets('2027-01-08', '2027-01-08', ['2027-01-07'])).toEqual([0, -1]);
  });
});
