export type BadgeMetric =
  | 'completedGoalCount'
  | 'longestStreak'
  | 'largestSeverityDrop'
  | 'thoughtRecordCount'
  | 'authoredReplyCount';

interface BadgeDefinition {
  id: string;
  title: string;
  rule: string;
  /** Shown when the badge is earned. */
  message: string;
  /** The badge is earned when `metric` reaches `target`. */
  metric: BadgeMetric;
  target: number;
  unit: string;
}

/** In display order. Ids are stored in records, so they must not change. */
export const BADGES = [
  {
    id: 'first-step',
    title: 'First step',
    rule: 'Complete your first goal.',
    message: 'Beginning is often the hardest part, and you have begun.',
    metric: 'completedGoalCount',
    target: 1,
    unit: 'goal',
  },
  {
    id: '7-day-streak',
    title: '7-day streak',
    rule: 'Complete a goal or challenge on 7 days in a row.',
    message: 'You made a little time for yourself every day for a week.',
    metric: 'longestStreak',
    target: 7,
    unit: 'days',
  },
  {
    id: '30-day-streak',
    title: '30-day streak',
    rule: 'Complete a goal or challenge on 30 days in a row.',
    message: 'Thirty days of small steps. That is a habit you built yourself.',
    metric: 'longestStreak',
    target: 30,
    unit: 'days',
  },
  {
    id: 'room-turned-around',
    title: 'Room turned around',
    rule: 'Bring a room’s rating down by 2 between a before and an after photo.',
    message: 'One decision at a time, you made real room. Take a moment to enjoy it.',
    metric: 'largestSeverityDrop',
    target: 2,
    unit: 'points',
  },
  {
    id: 'thought-reframer',
    title: 'Thought reframer',
    rule: 'Save 10 thought records.',
    message: 'Ten times, you stopped to look at a thought from another side.',
    metric: 'thoughtRecordCount',
    target: 10,
    unit: 'records',
  },
  {
    id: 'supporter',
    title: 'Supporter',
    rule: 'Write 10 replies to other members.',
    message: 'Your words have kept other people company. Thank you.',
    metric: 'authoredReplyCount',
    target: 10,
    unit: 'replies',
  },
] as const satisfies readonly BadgeDefinition[];

export type Badge = (typeof BADGES)[number];
export type BadgeId = Badge['id'];
