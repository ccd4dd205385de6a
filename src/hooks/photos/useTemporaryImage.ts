import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { LocalImage } from '@/services/device/imageProcessor';

/** State that owns a temporary image file, and deletes it on replacement and on unmount. */
export function useTemporaryImage(): [LocalImage | null, (image: LocalImage | null) => void] {
  const { photoFiles } = useServices();
  const [image, setImage] = useState<LocalImage | null>(null);
  useEffect(() => {
    if (!image) return undefined;
    return () => void photoFiles.deleteTemporaryFile(image.uri);
  }, [image, photoFiles]);
  return [image, setImage];
}
