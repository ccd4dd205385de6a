import type { Schemas } from '@/logic/records';
import type { ApiClient } from '@/services/api/client';

export type ModerationCase = Schemas['ModerationCase'];
export type ModerationAction = Schemas['ModerationAction'];
export type ActionKind = ModerationAction['kind'];

export async function applyAction(
  api: ApiClient,
  caseId: number,
  body: Schemas['ModerationActionRequest'],
): Promise<ModerationAction> {
  return (await api.post<ModerationAction>(`/moderation/cases/${caseId}/actions`, body)).data;
}

export async function revertAction(api: ApiClient, actionId: number): Promise<void> {
  await api.post(`/moderation/actions/${actionId}/revert`);
}
