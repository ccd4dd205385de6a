import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from '@/services/session/sessionManager';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}
