import { CBT_MODULES, findExercise } from '.';

const exercises = CBT_MODULES.flatMap((cbtModule) => cbtModule.exercises);
const TYPE_CODES = { thought_record: 'T', reflection: 'R', belief_rating: 'B' };

function listAnswerKeys(exercise) {
  return exercise.prompts.flatMap((prompt) => prompt.answerKey ?? []);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getTypeCode({ type, prompts }) {
  return TYPE_CODES[type] + (prompts.some(({ kind }) => kind === 'task') ? '*' : '');
}

it('has the exercise types of the curriculum, with * for hands-on', () => {
  expect(CBT_MODULES.map((cbtModule) => cbtModule.exercises.map(getTypeCode).join(' '))).toEqual([
    'R R B R',
    'R* R* R* T',
    'R R T B',
    'R R T R* B',
    'R R R* T R',
    'R B R* T R*',
    'B T T R*',
    'R B T R*',
    'T R T R',
    'R B T R R',
  ]);
});

it('uses each module and exercise id once', () => {
  expect(findDuplicates([...CBT_MODULES, ...exercises].map(({ id }) => id))).toEqual([]);
});

it('uses each answerKey once within an exercise', () => {
  expect(exercises.flatMap((exercise) => findDuplicates(listAnswerKeys(exercise)))).toEqual([]);
});

it('keeps the ids and answer keys that stored records refer to', () => {
  const storedNames = exercises.map(
    (exercise) => `${exercise.moduleId}/${exercise.id}: ${listAnswerKeys(exercise).join(' ')}`,
  );

  expect(storedNames).toMatchSnapshot();
});

it('asks the six thought record fields and then repeats the feeling rating', () => {
  expect(listAnswerKeys(findExercise('putting-something-back'))).toEqual([
    'situation',
    'thought',
    'feeling_before',
    'evidence_for',
    'evidence_against',
    'balanced_thought',
    'feeling_after',
  ]);
});

it.each(['narrationText', 'closingText', 'relatedGoal'])(
  'gives each exercise its own %s',
  (field) => {
    expect(findDuplicates(exercises.map((exercise) => exercise[field]))).toEqual([]);
  },
);

it('repeats no text question', () => {
  const textQuestions = exercises
    .flatMap(({ prompts }) => prompts)
    .filter(({ kind }) => kind === 'text');

  expect(findDuplicates(textQuestions.map(({ question }) => question))).toEqual([]);
});

it('keeps each relatedGoal within the 80 characters of a goal title', () => {
  expect(exercises.filter(({ relatedGoal }) => relatedGoal.length > 80)).toEqual([]);
});

it('estimates 3 to 10 minutes for each exercise', () => {
  expect(exercises.filter(({ estMinutes }) => estMinutes < 3 || estMinutes > 10)).toEqual([]);
});
