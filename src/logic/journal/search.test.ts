import { createExcerpt, indexEntries, parseSearchTerms, searchEntries } from './search';

function createEntry(overrides) {
  return { exerciseId: null, answers: {}, text: '', ...overrides };
}

function matchesQuery(overrides, query) {
  return searchEntries([createEntry(overrides)], parseSearchTerms(query)).length === 1;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['another case', 'The Blue Teapot', 'bLUE'],
  ['no accent', 'Met Zoë at the café', 'zoe cafe'],
  ['an extra accent', 'The cafe', 'café'],
  ['ss for ß', 'Die Straße', 'strasse'],
  ['ß for ss', 'DIE STRASSE', 'straße'],
  ['o for ø', 'Rang Søren in Ørsta', 'soren orsta'],
  ['l for ł', 'A card from Łódź', 'lodz'],
  ['two letters for a ligature', 'The encyclopædia', 'encyclopaedia'],
  ['Cyrillic in another case', 'Кухня', 'кухня'],
  ['a straight apostrophe', 'Mum’s plates', "mum's"],
  ['another word order', 'The blue teapot', 'teapot blue'],
  ['extra spaces and punctuation', 'The blue teapot', '  “teapot”. '],
  ['regular expression characters', 'Sorted (at last) 2+2', '(at 2+2'],
])('matches a query with %s', (_description, text, query) => {
  expect(matchesQuery({ text }, query)).toBe(true);
});

it('requires every term', () => {
  expect(matchesQuery({ text: 'The blue teapot' }, 'blue kettle')).toBe(false);
});

it('matches an answer', () => {
  expect(matchesQuery({ answers: { my_hope: 'Bake scones' } }, 'scones')).toBe(true);
});

it('matches the exercise title', () => {
  expect(matchesQuery({ exerciseId: 'my-early-signs-and-restart-plan' }, 'restart')).toBe(true);
});

it('normalizes no text when searching 5,000 indexed entries', () => {
  const entries = Array.from({ length: 5000 }, (_, index) =>
    createEntry({ text: `Café ${index}` }),
  );
  indexEntries(entries);
  const normalize = jest.spyOn(String.prototype, 'normalize');

  searchEntries(entries, ['cafe']);

  expect(normalize).not.toHaveBeenCalled();
});

it('starts an excerpt 4 words before the first match', () => {
  const entry = createEntry({ text: 'one two three four five six Teapot eight' });

  expect(createExcerpt(entry, ['teapot'])).toBe('…three four five six Teapot eight');
});

it('uses the first text answer, not a rating, as the excerpt', () => {
  const entry = createEntry({
    answers: { belief_rating: '20', reason_for_my_rating: 'Past tries' },
  });

  expect(createExcerpt(entry, [])).toBe('Past tries');
});
