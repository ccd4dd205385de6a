import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { ChipGroup } from '@/components/common/ChipGroup';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { useNarrationSettings } from '@/hooks/narration/useNarrationSettings';
import { useRecordStore } from '@/hooks/useRecords';
import type { NarrationVoice } from '@/logic/narration/voices';
import { updateNarrationSettings } from '@/services/narration/narrationSettings';

import { NarrationButton } from './NarrationButton';

const RATE_OPTIONS = [
  { value: 0.75, label: 'Slower' },
  { value: 1, label: 'Normal' },
  { value: 1.15, label: 'Faster' },
];

const SAMPLE_TEXT = 'Hello. This is how I’ll sound when I read to you.';

interface NarrationSheetProps {
  voices: readonly NarrationVoice[];
  visible: boolean;
  onClose: () => void;
}

export function NarrationSheet({ voices, visible, onClose }: NarrationSheetProps): ReactElement {
  const store = useRecordStore();
  const { voice: selectedVoice, rate: selectedRate } = useNarrationSettings();

  return (
    <BottomSheet
      title="Narration"
      visible={visible}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <NarrationButton label="Hear a sample" text={SAMPLE_TEXT} />
        </View>
      }
    >
      <AppText variant="bodyStrong">Speed</AppText>
      <ChipGroup
        label="Speed"
        options={RATE_OPTIONS}
        value={selectedRate}
        onChange={(rate) => updateNarrationSettings(store, { rate })}
      />
      <AppText variant="bodyStrong">Voice</AppText>
      <OptionGroup label="Voice">
        <OptionCard
          title="Standard"
          caption="Your phone’s usual voice"
          selected={selectedVoice === undefined}
          onPress={() => updateNarrationSettings(store, { voiceId: null })}
        />
        {voices.map((voice) => (
          <OptionCard
            key={voice.id}
            title={voice.name}
            caption={voice.accent}
            selected={voice.id === selectedVoice?.id}
            onPress={() => updateNarrationSettings(store, { voiceId: voice.id })}
          />
        ))}
      </OptionGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center' },
});
