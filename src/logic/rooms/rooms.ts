import type { RecordOf, Schemas } from '@/logic/records';
import { createTextSchema } from '@/logic/text';

export type Room = RecordOf<'room'>;
export type PlanPreferences = Schemas['PlanPreferences'];

export const ROOM_NAME_MAX_LENGTH = 40;

export const roomNameSchema = createTextSchema({
  minLength: 1,
  maxLength: ROOM_NAME_MAX_LENGTH,
  tooShortMessage: 'Give this room a name.',
});
