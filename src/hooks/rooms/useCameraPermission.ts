import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Requests the permission on mount and rereads it on each return from the system settings. */
export function useCameraPermission(): 'undetermined' | 'granted' | 'denied' {
  const { camera } = useServices();
  const {
    mutate: requestPermission,
    isSuccess,
    isError,
  } = useMutation({
    mutationFn: () => camera.requestPermission(),
  });
  const { data: isGranted, isPending } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.hasPermission(),
    enabled: isSuccess || isError,
    gcTime: 0,
  });
  useEffect(() => requestPermission(), [requestPermission]);

  if (isPending) return 'undetermined';
  return isGranted ? 'granted' : 'denied';
}
