import { getDistressChange, parseRating } from './ratings';

it.each([undefined, '', 'high', '101', '-5', '4.5'])('parses %p as no rating', (answer) => {
  expect(parseRating(answer)).toBeNull();
});

it('reads the distress change of a hands-on exercise', () => {
  expect(getDistressChange({ distress_before: '60', distress_after: '0' })).toEqual({
    before: 60,
    after: 0,
  });
});

it('reads no distress change from a thought record', () => {
  expect(getDistressChange({ feeling_before: '60', feeling_after: '30' })).toBeNull();
});
