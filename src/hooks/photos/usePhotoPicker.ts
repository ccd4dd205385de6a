import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { useServices } from '@/hooks/useServices';
import type { LocalImage } from '@/services/device/imageProcessor';
import { importPhoto } from '@/services/photos/preparePhoto';

export interface PhotoPickerControls {
  pickPhotos: (maxCount: number) => void;
  isPicking: boolean;
  isPermissionDenied: boolean;
  dismissPermissionDenied: () => void;
}

/** Calls `onPick` with each picked photo, as a prepared temporary file that the caller then owns. */
export function usePhotoPicker(
  onPick: (image: LocalImage) => void | Promise<void>,
): PhotoPickerControls {
  const services = useServices();
  const { showToast } = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const { mutate, isPending } = useMutation({
    async mutationFn(maxCount: number) {
      if (!(await services.photoPicker.requestPermission())) {
        setIsPermissionDenied(true);
        return;
      }
      for (const uri of await services.photoPicker.pickPhotos(maxCount)) {
        await onPick(await importPhoto(services, uri));
      }
    },
    onError: () =>
      showToast('We couldn’t open that photo. Try another, or check your phone has free space.'),
  });

  return {
    pickPhotos: mutate,
    isPicking: isPending,
    isPermissionDenied,
    dismissPermissionDenied: () => setIsPermissionDenied(false),
  };
}
