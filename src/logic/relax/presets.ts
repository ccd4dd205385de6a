import { createTextSchema } from '@/logic/text';

import type { FocusSettings } from './focusSettings';
import { describeMix } from './mix';

export const MAX_PRESET_NAME_LENGTH = 40;

export const presetNameSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_PRESET_NAME_LENGTH,
  tooShortMessage: 'Please give your mix a name.',
});

export function describeFocusSettings({ sounds, timerMinutes }: FocusSettings): string {
  return `${timerMinutes} min · ${describeMix(sounds)}`;
}
