/** The subjects that group both the tips and the daily challenges, in display order. */
export const TOPICS = [
  { id: 'starting', title: 'Getting started' },
  { id: 'safety', title: 'A safer home' },
  { id: 'organising', title: 'A place for things' },
  { id: 'letting-go', title: 'Letting go' },
  { id: 'acquiring', title: 'Bringing less home' },
  { id: 'paper', title: 'Post and paper' },
  { id: 'memories', title: 'Keepsakes' },
  { id: 'kindness', title: 'Looking after you' },
] as const;

export type Topic = (typeof TOPICS)[number];
export type TopicId = Topic['id'];
