import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useFocusState } from '@/hooks/relax/useFocusSession';
import { useSheetState } from '@/hooks/useSheetState';

import { SoundGrid } from './SoundGrid';
import { VolumeControls } from './VolumeControls';

/** Opens the mixer in a sheet. */
export function SoundsButton(): ReactElement {
  const sheet = useSheetState<void>();
  const soundCount = useFocusState((state) => state.sounds.length);
  const [limitMessage, setLimitMessage] = useState<string>();

  return (
    <>
      <Button
        variant="outlined"
        icon="musical-notes-outline"
        label={soundCount === 0 ? 'Add a sound' : 'Change sounds'}
        onPress={sheet.openSheet}
        style={styles.button}
      />
      <BottomSheet
        visible={sheet.isVisible}
        onClose={sheet.closeSheet}
        title="Choose your sounds"
        footer={<Button label="Done" onPress={sheet.closeSheet} />}
      >
        {limitMessage !== undefined && <Notice message={limitMessage} />}
        <SoundGrid onLimitMessageChange={setLimitMessage} />
        <VolumeControls />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
