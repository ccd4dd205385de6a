import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { NameSheet } from '@/components/common/NameSheet';
import { Screen } from '@/components/common/Screen';
import { PresetCard } from '@/components/relax/PresetCard';
import { useFocusState } from '@/hooks/relax/useFocusSession';
import { useRecords, useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { sortBy } from '@/logic/collections';
import { describeMix } from '@/logic/relax/mix';
import {
  describeFocusSettings,
  MAX_PRESET_NAME_LENGTH,
  presetNameSchema,
} from '@/logic/relax/presets';
import { addFocusPreset } from '@/services/relax/presets';
import { selectFocusSettings } from '@/services/relax/storedSettings';
import { screenContentStyle } from '@/theme/tokens';

export function PresetsPage(): ReactElement {
  const store = useRecordStore();
  const presets = sortBy(useRecords('focusPreset'), (preset) => preset.createdAt, 'descending');
  const settings = useFocusState(selectFocusSettings);
  const nameSheet = useSheetState<string>();

  return (
    <Screen
      title="My mixes"
      scrollable={false}
      footer={
        <Button
          icon="bookmark"
          label="Save current mix"
          onPress={() => nameSheet.openSheet(describeMix(settings.sounds))}
        />
      }
    >
      <FlatList
        data={presets}
        renderItem={({ item }) => <PresetCard preset={item} />}
        contentContainerStyle={screenContentStyle}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="presets"
            title="Keep a mix you like"
            message="Save your sounds, timer and scene together, and they’ll be one tap away."
          />
        }
      />
      {nameSheet.target && (
        <NameSheet
          key={nameSheet.openCount}
          visible={nameSheet.isVisible}
          title="Save this mix"
          draftKey="focusPreset:new"
          initialName={nameSheet.target}
          schema={presetNameSchema}
          maxCodePoints={MAX_PRESET_NAME_LENGTH}
          hint={describeFocusSettings(settings)}
          onSave={(name) => addFocusPreset(store, name, settings)}
          onClose={nameSheet.closeSheet}
        />
      )}
    </Screen>
  );
}
