import { EMPTY_DRAFT, getTextError, POST_LIMITS, REPLY_LIMITS } from './draft';

it.each([POST_LIMITS, REPLY_LIMITS])('accepts at most $maxLength code points', (limits) => {
  const text = '🌱'.repeat(limits.maxLength);

  expect(getTextError({ ...EMPTY_DRAFT, text: ` ${text}\n` }, limits)).toBeUndefined();
  expect(getTextError({ ...EMPTY_DRAFT, text: `${text}a` }, limits)).toMatch(/or fewer/);
});

it('rejects blank text without a photo', () => {
  expect(getTextError({ ...EMPTY_DRAFT, text: ' \n' }, POST_LIMITS)).toMatch(/a few words/);
});
