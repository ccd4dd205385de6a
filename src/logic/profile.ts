import { createTextSchema } from './text';

export const MAX_NAME_LENGTH = 30;

export const displayNameSchema = createTextSchema({
  minLength: 2,
  maxLength: MAX_NAME_LENGTH,
  tooShortMessage: 'Please use at least 2 characters.',
});

export const petNameSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_NAME_LENGTH,
  tooShortMessage: 'Please choose a name. You can change it later.',
});
