import type { Schemas } from '@/logic/records';
import { validateSeverity } from '@/logic/rooms/severity';
import type { ApiClient } from '@/services/api/client';

// The server holds each request for 3 s and expires an attempt after 30 s.
const MAX_ANALYSIS_REQUEST_COUNT = 15;

/** Repeats the request while the server answers 202. */
export async function fetchAnalysis(
  api: ApiClient,
  roomId: string,
  body: Schemas['AnalysisRequest'],
  signal: AbortSignal,
): Promise<Schemas['AnalysisResult']> {
  const path = `/rooms/${roomId}/analyse`;
  for (let requestCount = 0; requestCount < MAX_ANALYSIS_REQUEST_COUNT; requestCount += 1) {
    const { status, data } = await api.post<Schemas['AnalysisResult']>(path, body, { signal });
    if (status === 202) continue;
    validateSeverity(data.severity);
    return data;
  }
  throw new Error(`${path} answered 202 to ${MAX_ANALYSIS_REQUEST_COUNT} requests`);
}

export async function fetchSuggestedPlan(
  api: ApiClient,
  roomId: string,
  body: Schemas['PlanRequest'],
  signal: AbortSignal,
): Promise<Schemas['SuggestedPlan']> {
  const path = `/rooms/${roomId}/plans`;
  return (await api.post<Schemas['SuggestedPlan']>(path, body, { signal })).data;
}
