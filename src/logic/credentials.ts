import { z } from 'zod';

const EMAIL_MAX_LENGTH = 254;
export const INVALID_EMAIL_MESSAGE =
  'Please check your e-mail address. It should look like you@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(EMAIL_MAX_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, INVALID_EMAIL_MESSAGE),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s.-]/g, ''))
    .regex(/^\d{6}$/, 'The code has six digits. Please check it and try again.'),
});
