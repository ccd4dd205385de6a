import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { IconButton } from '@/components/common/IconButton';
import { PermissionDenied } from '@/components/common/PermissionDenied';
import { Screen } from '@/components/common/Screen';
import { useToast } from '@/components/common/ToastProvider';
import { GalleryPermissionSheet } from '@/components/photos/GalleryPermissionSheet';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useCameraPermission } from '@/hooks/rooms/useCameraPermission';
import { useServices } from '@/hooks/useServices';
import type { RoomPhoto } from '@/logic/rooms/photos';
import type { CameraHandle } from '@/services/device/camera';
import type { LocalImage } from '@/services/device/imageProcessor';
import { importPhoto } from '@/services/photos/preparePhoto';
import { screenContentStyle } from '@/theme/tokens';

import { CameraControls } from './CameraControls';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  title: string;
  beforePhoto: RoomPhoto | undefined;
  onCapture: (image: LocalImage) => void;
}

export function CameraStep({ title, beforePhoto, onCapture }: CameraStepProps): ReactElement {
  const services = useServices();
  const { showToast, hideToast } = useToast();
  const permission = useCameraPermission();
  const picker = usePhotoPicker(onCapture);
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const galleryAction = { label: 'Choose from gallery', onPress: () => picker.pickPhotos(1) };

  // A toast from the previous screen would cover the framing hint.
  useEffect(() => hideToast(), [hideToast]);

  const captureMutation = useMutation({
    async mutationFn() {
      services.haptics.playTap();
      const uri = await cameraRef.current?.takePhoto();
      if (uri) onCapture(await importPhoto(services, uri));
    },
    onError: () =>
      showToast('We couldn’t save that photo. Check your phone has free space, then try again.'),
  });

  if (permission === 'denied' || cameraState === 'failed') {
    return (
      <Screen title={title}>
        {permission === 'denied' ? (
          <PermissionDenied
            illustration="camera"
            title="Camera access is off"
            message="To photograph a room, allow the camera in your phone’s settings. A photo is only ever sent if you say so."
            onOpenSettings={() => void Linking.openSettings()}
            secondaryAction={galleryAction}
          />
        ) : (
          <ErrorState
            title="The camera didn’t start"
            message="Another app may be using it."
            onRetry={() => setCameraState('starting')}
            secondaryAction={galleryAction}
          />
        )}
        <GalleryPermissionSheet picker={picker} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scrollable={false}
      contentStyle={screenContentStyle}
      footer={
        <CameraControls
          isShutterDisabled={
            cameraState !== 'ready' || captureMutation.isPending || picker.isPicking
          }
          isTorchOn={isTorchOn}
          onPickPhoto={galleryAction.onPress}
          onTakePhoto={captureMutation.mutate}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
      }
      actions={
        beforePhoto && (
          <IconButton
            icon="layers"
            label={isOverlayVisible ? 'Hide before photo' : 'Show before photo'}
            variant={isOverlayVisible ? 'tonal' : 'outlined'}
            onPress={() => setIsOverlayVisible(!isOverlayVisible)}
          />
        )
      }
    >
      <Viewfinder overlayPhoto={isOverlayVisible ? beforePhoto : undefined}>
        {permission === 'granted' && (
          <services.camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
          />
        )}
      </Viewfinder>
      <GalleryPermissionSheet picker={picker} />
    </Screen>
  );
}
