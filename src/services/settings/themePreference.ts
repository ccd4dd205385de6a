import { defineLocalValue } from '@/storage/localValues';
import type { ThemePreference } from '@/theme/ThemeProvider';

export const themePreferenceValue = defineLocalValue<ThemePreference>('themePreference', 'system');
