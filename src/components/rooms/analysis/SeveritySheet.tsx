import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { useRecordStore } from '@/hooks/useRecords';
import type { RoomPhoto } from '@/logic/rooms/photos';
import { SEVERITY_LEVELS } from '@/logic/rooms/severity';
import { ratePhoto } from '@/services/rooms/roomPhotos';
import { getSeverityColor } from '@/theme/colors';
import { radii } from '@/theme/tokens';

interface SeveritySheetProps {
  visible: boolean;
  photo: RoomPhoto;
  onClose: () => void;
}

export function SeveritySheet({ visible, photo, onClose }: SeveritySheetProps): ReactElement {
  const store = useRecordStore();
  const [selectedSeverity, setSelectedSeverity] = useState(photo.severity);

  function saveRating(): void {
    if (selectedSeverity !== null) ratePhoto(store, photo, selectedSeverity);
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Which is closest?"
      footer={
        <Button label="Save rating" disabled={selectedSeverity === null} onPress={saveRating} />
      }
    >
      <OptionGroup label="Severity">
        {SEVERITY_LEVELS.map(({ severity, word, description }) => (
          <OptionCard
            key={severity}
            title={word}
            caption={description}
            selected={severity === selectedSeverity}
            onPress={() => setSelectedSeverity(severity)}
            leading={
              <View style={[styles.number, { backgroundColor: getSeverityColor(severity) }]}>
                <AppText variant="heading" color="onPastel">
                  {severity}
                </AppText>
              </View>
            }
          />
        ))}
      </OptionGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
