import { z } from 'zod/v3';

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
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

/** Trims `text` and removes NUL and lone surrogates, which the server rejects. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Returns the length that text limits apply to: Unicode code points after normalization. */
export function countCodePoints(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns `text` in lower case, without diacritics or ligatures and with straight apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(FOLDABLE_CHARACTERS, (character) => SEARCH_FOLDINGS[character] ?? character);
}

interface TextLimits {
  minLength?: number;
  maxLength: number;
  /** Member-facing message for text shorter than `minLength`. */
  tooShortMessage?: string;
}

/** Creates the schema of a text field. Its output is normalized. */
export function createTextSchema({
  minLength = 0,
  maxLength,
  tooShortMessage = 'Please add a few words.',
}: TextLimits): z.ZodType<string> {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Please keep this to ${maxLength.toLocaleString('en-GB')} characters or fewer.`,
    );
}

/** Returns `count` with its noun, for example "1 day" or "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
