import { matchesFilter, omitNewPosts } from './feed';

const CUTOFF = '2027-01-10T12:00:00.000Z';
const OLD_POST = { createdAt: CUTOFF, isOwn: false };
const NEW_POST = { createdAt: '2027-01-10T12:00:01.000Z', isOwn: false };

it('omits a post that another member created after the cutoff', () => {
  expect(omitNewPosts([NEW_POST, OLD_POST], CUTOFF)).toEqual([OLD_POST]);
});

it('keeps the member’s own new post', () => {
  expect(omitNewPosts([{ ...NEW_POST, isOwn: true }, OLD_POST], CUTOFF)).toHaveLength(2);
});

it('omits nothing when every post is new', () => {
  expect(omitNewPosts([NEW_POST], CUTOFF)).toEqual([NEW_POST]);
});

it('matches an own hidden post with the "mine" filter only', () => {
  const post = { isOwn: true, status: 'hidden', category: 'wins' };

  expect(['all', 'wins', 'mine'].filter((filter) => matchesFilter(post, filter))).toEqual(['mine']);
});
