import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

import { SHOW_MODULES_ACTION } from './showModulesAction';

export function ContentNotFoundScreen(): ReactElement {
  return (
    <Screen title="Learn">
      <EmptyState
        illustration="search"
        title="We couldn’t find that page"
        message="The link may be out of date. Your answers are safe in your journal."
        action={SHOW_MODULES_ACTION}
      />
    </Screen>
  );
}
