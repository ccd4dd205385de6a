import { z } from 'zod/v3';

const MAX_EMAIL_LENGTH = 254;
export const INVALID_EMAIL_MESSAGE =
  'Please check your e-mail address. It should look like you@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, INVALID_EMAIL_MESSAGE),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform((code) => code.normalize('NFKC').replace(/[\s.-]/g, ''))
    .refine(
      (code) => /^\d{6}$/.test(code),
      'The code has six digits. Please check it and try again.',
    ),
});
