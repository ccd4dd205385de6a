import type { ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import type { DeviceOnlyItems } from '@/hooks/settings/useDeviceOnlyData';
import { groupBy } from '@/logic/collections';
import { formatCount } from '@/logic/formatting';

import { DeviceOnlyPhotoRow } from './DeviceOnlyPhotoRow';
import { getDraftLabel } from './draftLabels';
import { formatRecordCount, RECORD_LABELS } from './recordLabels';

interface DeviceOnlyDataProps {
  items: DeviceOnlyItems;
  title: string;
  /** Says what it means on this screen that the server does not have `items`. */
  message: string;
}

function describeItems({ changes, draftKeys, photos }: DeviceOnlyItems): string[] {
  const changesByLabel = groupBy(changes, ({ type }) => RECORD_LABELS[type]);
  return [
    ...Array.from(changesByLabel, ([label, group]) => formatRecordCount(group.length, label)),
    ...draftKeys.map((draftKey) => `Unfinished: ${getDraftLabel(draftKey)}`),
    ...(photos.length > 0 ? [formatCount(photos.length, 'photo')] : []),
  ];
}

/** Names what exists only on this device, and offers to save the photos. */
export function DeviceOnlyData({ items, title, message }: DeviceOnlyDataProps): ReactNode {
  const lines = describeItems(items).map((description) => `• ${description}`);
  if (lines.length === 0) return null;

  return (
    <>
      <Notice icon="phone-portrait" title={title} message={[...lines, '', message].join('\n')} />
      {items.photos.length > 0 && (
        <ListGroup title="Photos you can save">
          {items.photos.map(({ photo, uri }) => (
            <DeviceOnlyPhotoRow key={photo.id} photo={photo} uri={uri} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
