import { useEffect } from 'react';

import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import { startPhotoQueue } from '@/services/rooms/photoQueue';

/** Runs the photo queue while the calling component is mounted. Mount it once. */
export function usePhotoQueue(): void {
  const { api, store, sync } = useMember();
  const services = useServices();
  useEffect(() => startPhotoQueue({ api, store, sync }, services), [api, store, sync, services]);
}
