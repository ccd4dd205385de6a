import { normalizeSearchText } from './searchText';

it('ignores case, diacritics and apostrophe style in search text', () => {
  expect(normalizeSearchText('Zoë’s CAFÉ')).toBe("zoe's cafe");
});
