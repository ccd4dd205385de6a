import type { IconName } from '@/components/common/Icon';
import type { ModuleId } from '@/data/modules';
import type { PastelName } from '@/theme/colors';

export const MODULE_APPEARANCES: Record<ModuleId, { icon: IconName; pastel: PastelName }> = {
  'starting-where-you-are': { icon: 'compass', pastel: 'mint' },
  'a-safer-home-first': { icon: 'shield-checkmark', pastel: 'sky' },
  'how-it-came-to-be': { icon: 'bulb', pastel: 'butter' },
  'pausing-before-things-come-in': { icon: 'bag-handle', pastel: 'rose' },
  'ten-minutes-at-a-time': { icon: 'timer', pastel: 'peach' },
  'letting-go-gently': { icon: 'leaf', pastel: 'mint' },
  'just-in-case': { icon: 'umbrella', pastel: 'sky' },
  'memories-and-meaning': { icon: 'images', pastel: 'lilac' },
  'kindness-and-company': { icon: 'heart', pastel: 'rose' },
  'keeping-it-going': { icon: 'sunny', pastel: 'butter' },
};
