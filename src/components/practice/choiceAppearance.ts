import type { IconName } from '@/components/common/Icon';
import type { SortingChoice } from '@/data/practice';
import type { PauseChoice } from '@/logic/practice/pause';
import type { PastelName } from '@/theme/colors';

export const CHOICE_APPEARANCES: Record<
  SortingChoice | PauseChoice,
  { icon: IconName; pastel: PastelName }
> = {
  keep: { icon: 'home', pastel: 'butter' },
  giveAway: { icon: 'gift', pastel: 'rose' },
  recycle: { icon: 'leaf', pastel: 'mint' },
  discard: { icon: 'trash', pastel: 'sky' },
  undecided: { icon: 'hourglass', pastel: 'lilac' },
  left: { icon: 'walk', pastel: 'lilac' },
  acquired: { icon: 'bag-handle', pastel: 'sky' },
};
