import { EMPTY_DRAFT, getPhotoError, getTextError, POST_LIMITS, REPLY_LIMITS } from './draft';

it.each([POST_LIMITS, REPLY_LIMITS])('accepts at most $maxLength code points', (limits) => {
  const text = '🌱'.repeat(limits.maxLength);

  expect(getTextError({ ...EMPTY_DRAFT, text: ` ${text}\n` }, limits)).toBeUndefined();
  expect(getTextError({ ...EMPTY_DRAFT, text: `${text}a` }, limits)).toMatch(/or fewer/);
});

it('rejects blank text without a photo', () => {
  expect(getTextError({ ...EMPTY_DRAFT, text: ' \n' }, POST_LIMITS)).toMatch(/a few words/);
});

it('rejects an unblurred upload only while blurFaces is true', () => {
  const draft = { ...EMPTY_DRAFT, photos: [{ upload: { blurFaces: false }, pendingCovers: [] }] };

  expect(getPhotoError(draft, true)).toMatch(/hasn’t finished uploading/);
  expect(getPhotoError(draft, false)).toBeUndefined();
});
