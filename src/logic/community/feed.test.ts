import { matchesFilter, omitNewPosts } from './feed';

const CUTOFF = '2027-01-10T12:00:00.000Z';
const oldPost = { createdAt: CUTOFF, isOwn: false };
const newPost = { createdAt: '2027-01-10T12:00:01.000Z', isOwn: false };

it('omits a post that another member created after the cutoff', () => {
  expect(omitNewPosts([newPost, oldPost], CUTOFF)).toEqual([oldPost]);
});

it('keeps the member’s own new post', () => {
  expect(omitNewPosts([{ ...newPost, isOwn: true }, oldPost], CUTOFF)).toHaveLength(2);
});

it('omits nothing when every post is new', () => {
  expect(omitNewPosts([newPost], CUTOFF)).toEqual([newPost]);
});

it('matches an own hidden post with the "mine" filter only', () => {
  const post = { isOwn: true, status: 'hidden', category: 'wins' };

  expect(['all', 'wins', 'mine'].filter((filter) => matchesFilter(post, filter))).toEqual(['mine']);
});
