import { RATING_KEYS, RATING_SCALES } from './ratings';
import type {
  ExerciseDefinition,
  PracticeTask,
  RatingQuestion,
  RatingScale,
  TextQuestion,
} from './types';

type CommonFields = Omit<ExerciseDefinition, 'type' | 'prompts' | 'beliefId'>;
type Wording = Pick<TextQuestion, 'question' | 'hint' | 'example'>;
type KeyedWording = Wording & Pick<TextQuestion, 'answerKey'>;

interface ThoughtRecordFields extends CommonFields {
  questions: {
    situation: Wording;
    thought: Wording;
    feelingBefore: Wording;
    evidenceFor: Wording;
    evidenceAgainst: Wording;
    balancedThought: Wording;
    feelingAfter: Wording;
  };
}

interface ReflectionFields extends CommonFields {
  questions: KeyedWording[];
}

interface BeliefRatingFields extends ReflectionFields {
  beliefId: string;
  rating: Wording;
}

interface HandsOnReflectionFields extends CommonFields {
  questionsBefore: KeyedWording[];
  distressBefore: Wording;
  task: Omit<PracticeTask, 'kind'>;
  distressAfter: Wording;
  questionsAfter: KeyedWording[];
}

function createRequiredQuestion(wording: KeyedWording): TextQuestion {
  return { kind: 'text', isRequired: true, ...wording };
}

function createOptionalQuestion(wording: KeyedWording): TextQuestion {
  return { kind: 'text', isRequired: false, ...wording };
}

/** Only the first question is required, so that a difficult question never blocks the programme. */
function createOpeningQuestions(wordings: KeyedWording[]): TextQuestion[] {
  return wordings.map((wording, index) =>
    index === 0 ? createRequiredQuestion(wording) : createOptionalQuestion(wording),
  );
}

function createRating(
  answerKey: string,
  scale: RatingScale,
  wording: Wording,
  baselineKey?: string,
): RatingQuestion {
  return { kind: 'rating', answerKey, scale, baselineKey, ...wording };
}

export function defineThoughtRecord(fields: ThoughtRecordFields): ExerciseDefinition {
  const { questions, ...commonFields } = fields;
  return {
    ...commonFields,
    type: 'thought_record',
    beliefId: null,
    prompts: [
      createRequiredQuestion({ answerKey: 'situation', ...questions.situation }),
      createRequiredQuestion({ answerKey: 'thought', ...questions.thought }),
      createRating(RATING_KEYS.feelingBefore, RATING_SCALES.feeling, questions.feelingBefore),
      createOptionalQuestion({ answerKey: 'evidence_for', ...questions.evidenceFor }),
      createOptionalQuestion({ answerKey: 'evidence_against', ...questions.evidenceAgainst }),
      createRequiredQuestion({ answerKey: 'balanced_thought', ...questions.balancedThought }),
      createRating(
        RATING_KEYS.feelingAfter,
        RATING_SCALES.feeling,
        questions.feelingAfter,
        RATING_KEYS.feelingBefore,
      ),
    ],
  };
}

export function defineReflection(fields: ReflectionFields): ExerciseDefinition {
  const { questions, ...commonFields } = fields;
  return {
    ...commonFields,
    type: 'reflection',
    beliefId: null,
    prompts: createOpeningQuestions(questions),
  };
}

export function defineBeliefRating(fields: BeliefRatingFields): ExerciseDefinition {
  const { rating, questions, ...commonFields } = fields;
  return {
    ...commonFields,
    type: 'belief_rating',
    prompts: [
      createRating(RATING_KEYS.belief, RATING_SCALES.belief, rating),
      ...createOpeningQuestions(questions),
    ],
  };
}

export function defineHandsOnReflection(fields: HandsOnReflectionFields): ExerciseDefinition {
  const { questionsBefore, distressBefore, task, distressAfter, questionsAfter, ...commonFields } =
    fields;
  return {
    ...commonFields,
    type: 'reflection',
    beliefId: null,
    prompts: [
      ...createOpeningQuestions(questionsBefore),
      createRating(RATING_KEYS.distressBefore, RATING_SCALES.distress, distressBefore),
      { kind: 'task', ...task },
      createRating(
        RATING_KEYS.distressAfter,
        RATING_SCALES.distress,
        distressAfter,
        RATING_KEYS.distressBefore,
      ),
      ...questionsAfter.map(createOptionalQuestion),
    ],
  };
}
