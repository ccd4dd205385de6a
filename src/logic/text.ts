import { z } from 'zod/v3';

import { formatNumber } from './formatting';

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Trims `text` and removes NUL and lone surrogates, which the server rejects. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Returns the length that text limits apply to: Unicode code points after normalization. */
export function countCodePoints(text: string): number {
  return Array.from(normalizeText(text)).length;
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
      `Please keep this to ${formatNumber(maxLength)} characters or fewer.`,
    );
}
