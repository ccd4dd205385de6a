import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

/** Returns the URI of a saved photo, null if this phone cannot read one, or undefined while loading. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { photoFiles } = useServices();
  const { data: uri, isError } = useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => photoFiles.getPhotoUri(photoId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? null : uri;
}
