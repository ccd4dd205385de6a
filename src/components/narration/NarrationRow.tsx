import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useNarrationSettings } from '@/hooks/narration/useNarrationSettings';
import { useNarrationVoices } from '@/hooks/narration/useNarrationVoices';

import { NarrationSheet } from './NarrationSheet';

const ROW_CONTENT = { title: 'Narration', icon: 'volume-medium', pastel: 'sky' } as const;

export function NarrationRow(): ReactElement {
  const { data: voices, isPending, refetch } = useNarrationVoices();
  const { voice } = useNarrationSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (isPending) return <ListRow {...ROW_CONTENT} caption="Looking for voices…" />;
  if (voices === undefined) {
    return (
      <ListRow
        {...ROW_CONTENT}
        caption="We couldn’t check this phone’s voices. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  if (voices.length === 0) {
    return (
      <ListRow
        {...ROW_CONTENT}
        caption="This phone has no English voice yet. You can add one in its accessibility settings."
      />
    );
  }
  return (
    <>
      <ListRow
        {...ROW_CONTENT}
        caption="Voice and speed"
        value={voice?.name}
        onPress={() => setIsSheetVisible(true)}
      />
      <NarrationSheet
        voices={voices}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
