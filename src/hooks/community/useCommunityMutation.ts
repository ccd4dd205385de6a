import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastProvider';
import { useApi } from '@/hooks/useMember';
import type { ApiClient } from '@/services/api/client';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { refetchCommunity } from '@/services/community/queryCache';

/** A request that can change any community list. It shows a failure as a toast. */
export function useCommunityMutation<Input, Result>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess,
    onError: (error) => showToast(getErrorMessage(error)),
    // A rejection by the server usually means that the lists on screen are out of date.
    onSettled: (_result, error) =>
      isConnectionError(error) ? undefined : refetchCommunity(queryClient),
  });
}
