export type ExerciseType = 'thought_record' | 'reflection' | 'belief_rating';

interface BaseQuestion {
  /**
   * Key of the answer in `JournalEntry.answers`. It is stored on phones and on the server, so it
   * must not change when `question` is reworded. The data export prints it with spaces for
   * underscores, so it must read as a heading.
   */
  answerKey: string;
  question: string;
  hint: string;
  /** This question's answer in the exercise's worked example. */
  example: string;
}

export interface TextQuestion extends BaseQuestion {
  kind: 'text';
  isRequired: boolean;
}

/** Labels of the two ends of a 0–100 scale. */
export interface RatingScale {
  minimumLabel: string;
  maximumLabel: string;
}

/** The answer is an integer from 0 to 100, stored as a decimal string. */
export interface RatingQuestion extends BaseQuestion {
  kind: 'rating';
  scale: RatingScale;
  /** For a repeated rating, the `answerKey` of the rating that it is compared with. */
  baselineKey?: string;
}

/** Instructions for the hands-on part of an exercise. It has no answer. */
export interface PracticeTask {
  kind: 'task';
  title: string;
  instructions: string[];
  /** True if `instructions` are alternatives instead of a sequence. */
  isUnordered?: boolean;
  safetyNote?: string;
}

export type Question = TextQuestion | RatingQuestion;
export type Prompt = Question | PracticeTask;

export interface Exercise {
  /** Stored in `JournalEntry.exerciseId` and `XpAward.sourceId`, so it must not change. */
  id: string;
  moduleId: ModuleId;
  title: string;
  type: ExerciseType;
  estMinutes: number;
  /** The introduction, which is both displayed and narrated. */
  narrationText: string;
  /** First name of the fictional person whose answers form the worked example. */
  exampleAuthor: string;
  prompts: Prompt[];
  /** Belief ratings with the same `beliefId` share one history of ratings. */
  beliefId: string | null;
  /** Displayed after saving. */
  closingText: string;
  /** Title of the Goal that is offered after saving. */
  relatedGoal: string;
}

export interface Lesson {
  sections: { heading: string; body: string }[];
  keyIdea: string;
}

/** Stored in `XpAward.sourceId`, so a value must not change. */
export type ModuleId =
  | 'starting-where-you-are'
  | 'a-safer-home-first'
  | 'how-it-came-to-be'
  | 'pausing-before-things-come-in'
  | 'ten-minutes-at-a-time'
  | 'letting-go-gently'
  | 'just-in-case'
  | 'memories-and-meaning'
  | 'kindness-and-company'
  | 'keeping-it-going';

export interface CbtModule {
  id: ModuleId;
  /** Position in the programme, starting at 1. */
  order: number;
  unlockAfterModuleId: ModuleId | null;
  title: string;
  summary: string;
  lesson: Lesson;
  exercises: Exercise[];
}

export type ExerciseDefinition = Omit<Exercise, 'moduleId'>;

/** A module as written; its position in the programme supplies the remaining fields. */
export interface ModuleDefinition extends Pick<CbtModule, 'id' | 'title' | 'summary' | 'lesson'> {
  exercises: ExerciseDefinition[];
}
