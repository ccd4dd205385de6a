import { z } from 'zod/v3';

import { displayNameSchema, petNameSchema } from './profile';

export const onboardingFormSchema = z.object({
  displayName: displayNameSchema,
  species: z.enum(['cat', 'dog', 'plant']),
  petName: petNameSchema,
  timezone: z.string(),
  reminderTime: z.string(),
});

export type OnboardingFormValues = z.infer<typeof onboardingFormSchema>;
