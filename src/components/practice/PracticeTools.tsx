import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

export function PracticeTools(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Sorting practice"
        caption="Decide, one thing at a time"
        icon="file-tray-full"
        pastel="peach"
        onPress={() => router.navigate('/practice/sorting')}
      />
      <ListRow
        title="Pause before acquiring"
        caption="When something tempts you"
        icon="pause"
        pastel="lilac"
        onPress={() => router.navigate('/practice/pause')}
      />
    </ListGroup>
  );
}
