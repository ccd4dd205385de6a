import type { Schemas } from '@/logic/records';

import type { MemberSession } from './memberSession';

/** Creates the Profile and the Pet on the server, then pulls them. It is safe to repeat. */
export async function completeOnboarding(
  { api, sync }: MemberSession,
  body: Schemas['OnboardingRequest'],
): Promise<void> {
  await api.post('/profile', body);
  await sync.syncRecordsOrThrow();
}
