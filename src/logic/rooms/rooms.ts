import type { RecordOf, Schemas } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

export type Room = RecordOf<'room'>;
export type PlanPreferences = Schemas['PlanPreferences'];

export const MAX_ROOM_NAME_LENGTH = 40;

export const roomNameSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_ROOM_NAME_LENGTH,
  tooShortMessage: 'Give this room a name.',
});
