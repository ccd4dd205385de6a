import { findExercise } from '@/data/modules';

import { createEntrySchema, parseMoodParameter, UNSELECTED_MOOD } from './entryForm';

it.each([undefined, '', '0', '6', '2.5', 'good'])(
  'selects no mood for the parameter %p',
  (parameter) => {
    expect(parseMoodParameter(parameter)).toBe(UNSELECTED_MOOD);
  },
);

it.each([
  [20_000, true],
  [20_001, false],
])('validates a text of %d emoji as %p', (codePointCount, expectedSuccess) => {
  const values = { mood: 3, answers: {}, text: '🌻'.repeat(codePointCount) };

  expect(createEntrySchema().safeParse(values).success).toBe(expectedSuccess);
});

it('keeps the answer to a question that the exercise no longer has', () => {
  const answers = {
    my_hope: 'Bake',
    how_it_would_be: '',
    why_it_matters: '',
    removed_question: 'Kept',
  };

  const values = createEntrySchema(findExercise('hopes-for-my-home')).parse({
    mood: 3,
    answers,
    text: '',
  });

  expect(values.answers.removed_question).toBe('Kept');
});
