import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { AspectFitView } from '@/components/photos/AspectFitView';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PreferencesRow } from '@/components/rooms/plan/PreferencesRow';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import type { PhotoKind } from '@/logic/rooms/photos';
import type { Room } from '@/logic/rooms/rooms';
import type { LocalImage } from '@/services/device/imageProcessor';
import { radii, spacing } from '@/theme/tokens';

import { CONSENT_MESSAGE, CONSENT_TITLE } from './consentText';

interface ConsentStepProps {
  room: Room;
  image: LocalImage;
  kind: PhotoKind;
  isSaving: boolean;
  onDecide: (hasConsent: boolean) => void;
  onBack: () => void;
}

export function ConsentStep({
  room,
  image,
  kind,
  isSaving,
  onDecide,
  onBack,
}: ConsentStepProps): ReactElement {
  useAndroidBack(onBack);
  return (
    <Screen
      title={room.name}
      onBack={onBack}
      footer={
        <>
          <Button label="Yes, analyse it" loading={isSaving} onPress={() => onDecide(true)} />
          <Button
            label="No, keep it on my phone"
            variant="secondary"
            disabled={isSaving}
            onPress={() => onDecide(false)}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <AspectFitView contentSize={image}>
          {() => (
            <View style={styles.photo}>
              <PhotoImage source={image.uri} label="Your photo" />
            </View>
          )}
        </AspectFitView>
      </View>
      <Card>
        <View style={styles.titleRow}>
          <IconTile icon="lock-closed" pastel="mint" size={40} />
          <AppText variant="button" role="heading" style={styles.title}>
            {CONSENT_TITLE}
          </AppText>
        </View>
        <AppText color="onSurfaceVariant">{CONSENT_MESSAGE}</AppText>
      </Card>
      {kind !== 'after' && <PreferencesRow room={room} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 130 },
  photo: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
