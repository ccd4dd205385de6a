import { useMutation } from '@tanstack/react-query';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { CameraStep } from '@/components/rooms/capture/CameraStep';
import { ConsentStep } from '@/components/rooms/capture/ConsentStep';
import { CropStep } from '@/components/rooms/capture/CropStep';
import { RecordNotFoundScreen } from '@/components/rooms/RecordNotFoundScreen';
import { useTemporaryImage } from '@/hooks/photos/useTemporaryImage';
import { useTimeline } from '@/hooks/rooms/useRoomQueries';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { FULL_REGION } from '@/logic/photos/geometry';
import { getPhotoPath } from '@/logic/rooms/paths';
import { findBeforePhoto, parsePhotoKind } from '@/logic/rooms/photos';
import type { LocalImage } from '@/services/device/imageProcessor';
import { createId } from '@/services/ids';
import { addRoomPhoto, discardRetakenPhoto, requestAnalysis } from '@/services/rooms/roomPhotos';

/** Takes or picks a photo, crops it and asks for consent. RoomPhotoPage then shows the result. */
export function AnalysePage(): ReactElement {
  const { roomId, kind, retakenPhotoId } = useLocalSearchParams<{
    roomId: string;
    kind?: string;
    retakenPhotoId?: string;
  }>();
  const { photoFiles, network } = useServices();
  const store = useRecordStore();
  const { showToast } = useToast();
  const room = useRecord('room', roomId);
  const timeline = useTimeline(roomId);
  const retakenPhoto = timeline.find(({ id }) => id === retakenPhotoId);
  const [capturedImage, setCapturedImage] = useTemporaryImage();
  const [croppedImage, setCroppedImage] = useTemporaryImage();
  const [cropRegion, setCropRegion] = useState(FULL_REGION);
  const [isCropConfirmed, setIsCropConfirmed] = useState(false);

  // A fixed id makes a double tap save one photo.
  const [photoId] = useState(createId);

  const saveMutation = useMutation({
    async mutationFn({ image, hasConsent }: { image: LocalImage; hasConsent: boolean }) {
      const photo = await addRoomPhoto(photoFiles, store, {
        id: photoId,
        roomId,
        kind: parsePhotoKind(kind),
        image,
      });
      if (retakenPhoto) discardRetakenPhoto(store, retakenPhoto);
      if (hasConsent) requestAnalysis(store, photo.id, network.isOnline());
      router.replace(getPhotoPath(photo));
    },
    onError: () =>
      showToast('We couldn’t save your photo. Free some space on your phone, then try again.'),
  });

  if (!room) return <RecordNotFoundScreen noun="room" />;
  if (!capturedImage) {
    const beforePhoto = findBeforePhoto(timeline.filter((photo) => photo !== retakenPhoto));
    return <CameraStep title={room.name} beforePhoto={beforePhoto} onCapture={setCapturedImage} />;
  }
  return (
    <>
      {/* Dragging a left crop handle would otherwise start the iOS back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isCropConfirmed ? (
        <ConsentStep
          room={room}
          image={croppedImage ?? capturedImage}
          kind={parsePhotoKind(kind)}
          isSaving={saveMutation.isPending || saveMutation.isSuccess}
          onDecide={(hasConsent) =>
            saveMutation.mutate({ image: croppedImage ?? capturedImage, hasConsent })
          }
          onBack={() => setIsCropConfirmed(false)}
        />
      ) : (
        <CropStep
          image={capturedImage}
          initialRegion={cropRegion}
          onConfirm={(region, image) => {
            setCropRegion(region);
            setCroppedImage(image);
            setIsCropConfirmed(true);
          }}
          onBack={() => {
            setCropRegion(FULL_REGION);
            setCapturedImage(null);
          }}
        />
      )}
    </>
  );
}
