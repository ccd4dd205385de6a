const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Search equivalents of the lower-case characters that NFD does not decompose. */
const SEARCH_FOLDINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const FOLDABLE_CHARACTERS = new RegExp(`[${Object.keys(SEARCH_FOLDINGS).join('')}]`, 'g');

/** Returns `text` in lower case, without diacritics or ligatures and with straight apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDABLE_CHARACTERS, (character) => SEARCH_FOLDINGS[character] ?? character);
}
