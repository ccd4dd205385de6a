import { listEntryAnswers, sortNewestFirst } from './entries';

it('orders entries of one date by createdAt, newest first', () => {
  const earlier = { entryDate: '2027-01-10', createdAt: '2027-01-10T08:00:00.000Z' };
  const later = { entryDate: '2027-01-10', createdAt: '2027-01-10T20:00:00.000Z' };

  expect(sortNewestFirst([earlier, later])).toEqual([later, earlier]);
});

it('orders by entryDate when a time zone change makes createdAt disagree', () => {
  const berlinEntry = { entryDate: '2027-01-10', createdAt: '2027-01-09T23:30:00.000Z' };
  const losAngelesEntry = { entryDate: '2027-01-09', createdAt: '2027-01-10T02:00:00.000Z' };

  expect(sortNewestFirst([losAngelesEntry, berlinEntry])).toEqual([berlinEntry, losAngelesEntry]);
});

it('lists answers in question order, whatever their stored order', () => {
  const entry = { exerciseId: 'hopes-for-my-home', answers: { why_it_matters: 'b', my_hope: 'a' } };

  expect(listEntryAnswers(entry).map(({ answer }) => answer)).toEqual(['a', 'b']);
});

it('labels the answer to an unknown question with its answerKey', () => {
  const entry = { exerciseId: 'from-a-later-version', answers: { my_next_step: 'The hall' } };

  expect(listEntryAnswers(entry)).toMatchObject([{ question: 'my next step', answer: 'The hall' }]);
});

it('does not treat a numeric text answer as a rating', () => {
  const entry = { exerciseId: 'hopes-for-my-home', answers: { my_hope: '42' } };

  expect(listEntryAnswers(entry)).toMatchObject([{ rating: null }]);
});
