import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { CbtModule } from '@/data/modules';
import { useCompletedIds } from '@/hooks/learn/useCompletedIds';
import { calculateModuleProgress, formatUnlockRule } from '@/logic/learn/moduleProgress';

const showModulesAction = { label: 'See my modules', onPress: () => router.dismissTo('/learn') };

export function ContentNotFound(): ReactElement {
  return (
    <Screen title="Learn">
      <EmptyState
        illustration="search"
        title="We couldn’t find that page"
        message="The link may be out of date. Your answers are safe in your journal."
        action={showModulesAction}
      />
    </Screen>
  );
}

/** Renders `children` only if `cbtModule` is unlocked, because a deep link can open any module. */
export function ModuleGuard({
  cbtModule,
  children,
}: {
  cbtModule: CbtModule;
  children: ReactNode;
}): ReactNode {
  const { status } = calculateModuleProgress(cbtModule, useCompletedIds());
  if (status !== 'locked') {
    return children;
  }
  return (
    <Screen title={`Module ${cbtModule.order}`}>
      <EmptyState
        illustration="lock"
        title={formatUnlockRule(cbtModule)}
        message="Each module builds on the one before. This one will be here when you reach it."
        action={showModulesAction}
      />
    </Screen>
  );
}
