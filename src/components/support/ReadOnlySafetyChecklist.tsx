import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SAFETY_CHECKLIST } from '@/data/support/safetyChecklist';

export function ReadOnlySafetyChecklist(): ReactElement {
  return (
    <>
      <SectionHeader
        title="Home safety checklist"
        caption="Work towards these one at a time, from the top."
      />
      <ListGroup>
        {SAFETY_CHECKLIST.map(({ id, text }) => (
          <ListRow
            key={id}
            title={text}
            leading={<Icon name="shield-checkmark-outline" color="primary" />}
          />
        ))}
      </ListGroup>
    </>
  );
}
