/** The subjects that group both the tips and the daily challenges, in display order. */
export const TOPICS = [
  { id: 'starting', title: 'Getting started', icon: 'footsteps', pastel: 'mint' },
  { id: 'safety', title: 'A safer home', icon: 'shield-checkmark', pastel: 'sky' },
  { id: 'organising', title: 'A place for things', icon: 'grid', pastel: 'butter' },
  { id: 'letting-go', title: 'Letting go', icon: 'leaf', pastel: 'rose' },
  { id: 'acquiring', title: 'Bringing less home', icon: 'bag-handle', pastel: 'lilac' },
  { id: 'paper', title: 'Post and paper', icon: 'mail', pastel: 'peach' },
  { id: 'memories', title: 'Keepsakes', icon: 'images', pastel: 'sky' },
  { id: 'kindness', title: 'Looking after you', icon: 'heart', pastel: 'rose' },
] as const;

export type Topic = (typeof TOPICS)[number];
export type TopicId = Topic['id'];
