import { createContext } from 'react';

import type { ApiClient } from '@/services/api/client';
import type { MemberSession } from '@/services/session/memberSession';

import { useRequiredContext } from './useRequiredContext';

export const MemberContext = createContext<MemberSession | null>(null);

export function useMember(): MemberSession {
  return useRequiredContext(MemberContext, 'MemberProvider');
}

export function useApi(): ApiClient {
  return useMember().api;
}
