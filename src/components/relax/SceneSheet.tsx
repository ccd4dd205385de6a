import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Checkmark } from '@/components/common/Checkmark';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Touchable } from '@/components/common/Touchable';
import { SCENE_IDS, SCENE_NAMES } from '@/data/scenes';
import { useFocusSession, useFocusState } from '@/hooks/relax/useFocusSession';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecordStore } from '@/hooks/useRecords';
import { isBreathingGuideEnabledValue } from '@/services/relax/storedSettings';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { SceneThumbnail } from './scenes/SceneThumbnail';

interface SceneSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SceneSheet({ visible, onClose }: SceneSheetProps): ReactElement {
  const styles = useStyles();
  const store = useRecordStore();
  const session = useFocusSession();
  const selectedSceneId = useFocusState((state) => state.sceneId);
  const isBreathingGuideEnabled = useLocalValue(isBreathingGuideEnabledValue);

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Set the scene"
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ListGroup>
        <SwitchRow
          title="Breathing guide"
          caption="In for four, out for six"
          icon="flower-outline"
          pastel="lilac"
          value={isBreathingGuideEnabled}
          onValueChange={(isEnabled) =>
            store.setLocalValue(isBreathingGuideEnabledValue, isEnabled)
          }
        />
      </ListGroup>
      <View role="radiogroup" aria-label="Scenes" style={styles.grid}>
        {SCENE_IDS.map((sceneId) => {
          const isSelected = sceneId === selectedSceneId;
          return (
            <Touchable
              key={sceneId}
              role="radio"
              aria-label={SCENE_NAMES[sceneId]}
              aria-checked={isSelected}
              onPress={() => session.setSceneId(sceneId)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <SceneThumbnail sceneId={sceneId} style={styles.thumbnail} />
              <AppText variant="label" align="center">
                {SCENE_NAMES[sceneId]}
              </AppText>
              {isSelected && (
                <View style={styles.checkmark}>
                  <Checkmark checked />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 6,
    padding: spacing.xs,
    paddingBottom: 6,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary },
  thumbnail: { width: '100%', aspectRatio: 1.7 },
  checkmark: { position: 'absolute', top: 10, left: 10 },
}));
