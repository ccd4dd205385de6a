import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { CbtModule } from '@/data/modules';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { calculateModuleProgress, formatUnlockRule } from '@/logic/learn/moduleProgress';

import { SHOW_MODULES_ACTION } from './showModulesAction';

interface ModuleGuardProps {
  cbtModule: CbtModule;
  children: ReactNode;
}

/** Renders `children` only if `cbtModule` is unlocked, because a deep link can open any module. */
export function ModuleGuard({ cbtModule, children }: ModuleGuardProps): ReactNode {
  const { status } = calculateModuleProgress(cbtModule, useCompletedIds());
  if (status !== 'locked') return children;
  return (
    <Screen title={`Module ${cbtModule.order}`}>
      <EmptyState
        illustration="lock"
        title={formatUnlockRule(cbtModule)}
        message="Each module builds on the one before. This one will be here when you reach it."
        action={SHOW_MODULES_ACTION}
      />
    </Screen>
  );
}
