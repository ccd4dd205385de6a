import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { ButtonAction } from './Button';

export interface Toast {
  message: string;
  action?: ButtonAction;
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (message: string, action?: ButtonAction) => void;
  hideToast: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

const ToastControlsContext = createContext<ToastControls | null>(null);
export const CurrentToastContext = createContext<Toast | null>(null);

/** Holds the current toast. `ToastOutlet` renders it inside the focused screen. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, action) => setToast({ message, action }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      controls.hideToast,
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastProvider');
}
