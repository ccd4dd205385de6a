import type { UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastProvider';
import { useCommunityMutation } from '@/hooks/community/useCommunityMutation';
import {
  applyAction,
  revertAction,
  type ActionKind,
  type ModerationAction,
} from '@/services/moderation/requests';

const CONFIRMATIONS: Record<ActionKind, string> = {
  hide: 'Hidden. We’ve let the author know.',
  dismiss: 'Dismissed. Members can see it.',
  suspend: 'The author is suspended.',
};

export function useRevertAction(): UseMutationResult<void, Error, number> {
  const { showToast } = useToast();
  return useCommunityMutation(revertAction, () => showToast('That decision has been undone.'));
}

export function useApplyAction(
  caseId: number,
): UseMutationResult<ModerationAction, Error, ActionKind> {
  const { showToast } = useToast();
  const revertMutation = useRevertAction();
  return useCommunityMutation(
    (api, kind: ActionKind) => applyAction(api, caseId, { kind }),
    ({ id, kind }) =>
      showToast(CONFIRMATIONS[kind], { label: 'Undo', onPress: () => revertMutation.mutate(id) }),
  );
}
