import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalsSuspendedContext } from '@/components/common/modalQueue';
import { ToastProvider } from '@/components/common/ToastProvider';
import { useAppLock } from '@/hooks/appLock/useAppLock';

import { LockScreen } from './LockScreen';

/** Covers `children` while locked. They stay mounted, so navigation and playback continue. */
export function AppLockGuard({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, unlockApp } = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.lockedContent]}
      >
        <ModalsSuspendedContext value={isLocked}>{children}</ModalsSuspendedContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {/* A separate provider keeps the member's toasts off the lock screen. */}
          <ToastProvider>
            <LockScreen onUnlock={unlockApp} />
          </ToastProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  lockedContent: { opacity: 0, pointerEvents: 'none' },
});
