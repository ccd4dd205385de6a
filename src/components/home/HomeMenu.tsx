import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { useAccountStatus } from '@/hooks/useProfile';

interface MenuItem extends Omit<SheetOption, 'onPress'> {
  href: string;
}

const MEMBER_ITEMS: readonly MenuItem[] = [
  { label: 'Pause before acquiring', icon: 'bag-handle', pastel: 'peach', href: '/practice/pause' },
  { label: 'Goals', icon: 'checkbox', pastel: 'mint', href: '/goals' },
  { label: 'Journal', icon: 'journal', pastel: 'lilac', href: '/journal' },
  { label: 'Challenges & tips', icon: 'bulb', pastel: 'butter', href: '/challenges' },
  { label: 'Progress', icon: 'stats-chart', pastel: 'sky', href: '/progress' },
  { label: 'Badges & rewards', icon: 'ribbon', pastel: 'rose', href: '/rewards' },
  { label: 'Settings', icon: 'settings', href: '/settings' },
];

const MODERATOR_ITEMS: readonly MenuItem[] = [
  ...MEMBER_ITEMS,
  { label: 'Moderation queue', icon: 'shield-checkmark', href: '/moderation' },
];

export function HomeMenu(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const items = useAccountStatus().isModerator ? MODERATOR_ITEMS : MEMBER_ITEMS;
  return (
    <>
      <IconButton icon="menu" label="Menu" onPress={() => setIsVisible(true)} />
      <OptionSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Menu"
        options={items.map(({ href, ...option }) => ({
          ...option,
          onPress: () => router.navigate(href),
        }))}
      />
    </>
  );
}
