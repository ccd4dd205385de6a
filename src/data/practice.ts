export const SORTING_CHOICES = ['keep', 'giveAway', 'recycle', 'discard', 'undecided'] as const;

export type SortingChoice = (typeof SORTING_CHOICES)[number];

export const SORTING_CHOICE_LABELS: Record<SortingChoice, string> = {
  keep: 'Keep',
  giveAway: 'Give away',
  recycle: 'Recycle',
  discard: 'Discard',
  undecided: 'Not sure yet',
};

/** Offered one at a time during a SortingSession. */
export const SORTING_QUESTIONS = [
  'When did I last use this, and when will I next?',
  'Did I remember I had this before I saw it today?',
  'If it stays, where exactly will it live?',
  'Do I have another that does the same job better?',
  'If I saw this in a shop today, would I pay for it?',
  'If I needed one and it was gone, what would I do?',
  'Does this suit the life I have now?',
  'Am I keeping it because I like it, or because I’d feel guilty?',
  'Would a photo keep the part that matters?',
  'Would I rather have this, or the space it takes up?',
  'What would I say to a good friend who was holding it?',
  'Will this decision matter to me a year from now?',
];

export interface PauseQuestion {
  /** Key in `AcquiringPause.answers`, with the same constraints as an exercise's `answerKey`. */
  answerKey: string;
  question: string;
  suggestedAnswers: string[];
}

export const PAUSE_QUESTIONS: PauseQuestion[] = [
  {
    answerKey: 'when_it_would_be_used',
    question: 'When would you use it?',
    suggestedAnswers: ['This week', 'This month', 'Some day', 'I’m not sure'],
  },
  {
    answerKey: 'where_it_would_live',
    question: 'Where would it live?',
    suggestedAnswers: [
      'It has a place ready',
      'It would replace something',
      'I’d have to find room',
    ],
  },
  {
    answerKey: 'how_leaving_it_would_feel',
    question: 'If you left it, how would you feel next week?',
    suggestedAnswers: ['I’d have forgotten it', 'Relieved', 'A little sorry', 'Stuck without it'],
  },
];

/** The exercise whose answers are the member's own pause questions. */
export const OWN_PAUSE_QUESTIONS_EXERCISE_ID = 'my-three-pause-questions';
