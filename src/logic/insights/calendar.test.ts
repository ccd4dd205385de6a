import { listCalendarWeeks, shiftMonth } from './calendar';

describe('listCalendarWeeks', () => {
  it('starts on the Monday before the first of the month', () => {
    expect(listCalendarWeeks('2027-01')[0]![0]).toBe('2026-12-28');
  });

  it.each([
    ['2027-02', 4],
    ['2027-03', 5],
    ['2026-11', 6],
  ])('gives %s %i weeks', (month, expectedWeekCount) => {
    expect(listCalendarWeeks(month)).toHaveLength(expectedWeekCount);
  });
});

describe('shiftMonth', () => {
  it('crosses a year boundary', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});
