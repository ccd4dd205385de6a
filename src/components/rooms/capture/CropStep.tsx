import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { useToast } from '@/components/common/ToastProvider';
import { AspectFitView } from '@/components/photos/AspectFitView';
import { CropButtons } from '@/components/photos/CropButtons';
import { CropOverlay } from '@/components/photos/CropOverlay';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import type { Region } from '@/logic/photos/geometry';
import type { LocalImage } from '@/services/device/imageProcessor';
import { preparePhoto } from '@/services/photos/preparePhoto';
import { screenContentStyle, spacing } from '@/theme/tokens';

interface CropStepProps {
  image: LocalImage;
  initialRegion: Region;
  /** `croppedImage` is a new temporary file, or null if the whole of `image` is selected. */
  onConfirm: (cropRegion: Region, croppedImage: LocalImage | null) => void;
  onBack: () => void;
}

export function CropStep({ image, initialRegion, onConfirm, onBack }: CropStepProps): ReactElement {
  const services = useServices();
  const { showToast } = useToast();
  const region = useSharedValue(initialRegion);
  useAndroidBack(onBack);

  const cropMutation = useMutation({
    async mutationFn(cropRegion: Region) {
      const isWholeImage = cropRegion.width === 1 && cropRegion.height === 1;
      onConfirm(
        cropRegion,
        isWholeImage ? null : await preparePhoto(services, image.uri, { cropRegion }),
      );
    },
    onError: () =>
      showToast('We couldn’t crop that photo. Check your phone has free space, then try again.'),
  });

  return (
    <Screen
      title="Crop your photo"
      onBack={onBack}
      scrollable={false}
      contentStyle={[screenContentStyle, styles.content]}
      footer={
        <Button
          label="Use this photo"
          loading={cropMutation.isPending}
          onPress={() => cropMutation.mutate(region.get())}
        />
      }
    >
      <View style={styles.photoArea}>
        <AspectFitView contentSize={image}>
          {(size) => (
            <>
              <PhotoImage source={image.uri} label="Your photo" />
              <CropOverlay region={region} size={size} />
            </>
          )}
        </AspectFitView>
      </View>
      <AppText color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
        Drag the corners, or use the buttons, to leave out anything private.
      </AppText>
      <CropButtons region={region} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  // The margin keeps the corner handles out of the edge zone of Android's back gesture.
  photoArea: { flex: 1, marginHorizontal: spacing.lg },
});
