import { createTextSchema } from '@/logic/text';

import type { FocusSettings } from './focusSettings';
import { describeMix } from './mix';

export const PRESET_NAME_MAX_LENGTH = 40;

export const presetNameSchema = createTextSchema({
  minLength: 1,
  maxLength: PRESET_NAME_MAX_LENGTH,
  tooShortMessage: 'Please give your mix a name.',
});

export function describeFocusSettings({ sounds, timerMinutes }: FocusSettings): string {
  return `${timerMinutes} min · ${describeMix(sounds)}`;
}
