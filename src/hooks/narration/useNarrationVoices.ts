import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { selectNarrationVoices, type NarrationVoice } from '@/logic/narration/voices';

export function useNarrationVoices(): UseQueryResult<NarrationVoice[]> {
  const { speech } = useServices();
  return useQuery({
    queryKey: ['narrationVoices'],
    queryFn: async () => selectNarrationVoices(await speech.listVoices()),
    // Voices change only in the system settings, so they are listed again on return to the app.
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
}
