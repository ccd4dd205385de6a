import { getLocalDate } from './dates';

afterEach(() => jest.restoreAllMocks());

it('uses the former name of a time zone that the device lacks', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('unknown timeZone');
    return new DateTimeFormat(locale, options);
  });

  expect(getLocalDate('2027-01-08T22:30Z', 'Europe/Kyiv')).toBe('2027-01-09');
});
