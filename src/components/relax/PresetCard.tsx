import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { NameSheet } from '@/components/common/NameSheet';
import { OptionSheet } from '@/components/common/OptionSheet';
import { RowText } from '@/components/common/RowText';
import { Touchable } from '@/components/common/Touchable';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useFocusSession } from '@/hooks/relax/useFocusSession';
import { useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { RecordOf } from '@/logic/records';
import { parseFocusSettings } from '@/logic/relax/focusSettings';
import {
  describeFocusSettings,
  MAX_PRESET_NAME_LENGTH,
  presetNameSchema,
} from '@/logic/relax/presets';
import { spacing } from '@/theme/tokens';

import { SceneThumbnail } from './scenes/SceneThumbnail';

export function PresetCard({ preset }: { preset: RecordOf<'focusPreset'> }): ReactElement {
  const store = useRecordStore();
  const session = useFocusSession();
  const deleteWithUndo = useUndoableDelete();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const renameSheet = useSheetState<string>();
  const hasLargeText = useHasLargeText();
  const settings = parseFocusSettings(preset);
  const description = describeFocusSettings(settings);

  function applyPreset(): void {
    session.applySettings(settings);
    router.dismissTo('/relax');
  }

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        aria-label={`Play ${preset.name}, ${description}`}
        onPress={applyPreset}
        style={styles.summary}
      >
        <View>
          {!hasLargeText && <SceneThumbnail sceneId={settings.sceneId} style={styles.thumbnail} />}
          <View style={!hasLargeText && styles.overlaidIcon}>
            <IconTile icon="play" pastel="rose" size={26} />
          </View>
        </View>
        <RowText title={preset.name} caption={description} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        color="onSurfaceVariant"
        label={`Options for ${preset.name}`}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={preset.name}
        options={[
          {
            label: 'Rename',
            icon: 'create-outline',
            onPress: () => renameSheet.openSheet(preset.name),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => deleteWithUndo('focusPreset', preset, 'Mix deleted'),
          },
        ]}
      />
      {renameSheet.target && (
        <NameSheet
          key={renameSheet.openCount}
          visible={renameSheet.isVisible}
          title="Rename mix"
          draftKey={`focusPreset:${preset.id}`}
          initialName={renameSheet.target}
          schema={presetNameSchema}
          maxCodePoints={MAX_PRESET_NAME_LENGTH}
          hint={description}
          onSave={(name) => store.updateRecord('focusPreset', preset.id, { name })}
          onClose={renameSheet.closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 0,
  },
  thumbnail: { width: 74, height: 58 },
  overlaidIcon: { position: 'absolute', bottom: -spacing.xs, left: -spacing.xs },
});
