import type { ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { useDeviceOnlyData } from '@/hooks/settings/useDeviceOnlyData';
import { groupBy } from '@/logic/collections';
import { formatCount } from '@/logic/text';

import { DeviceOnlyPhotoRow } from './DeviceOnlyPhotoRow';
import { RECORD_LABELS } from './recordLabels';

/** Names everything that exists only on this device. `message` says what that means here. */
export function DeviceOnlyData({ message }: { message: string }): ReactNode {
  const { changes, draftCount, photos, isEmpty } = useDeviceOnlyData();
  if (isEmpty) return null;

  const labels = [
    ...changes.map(({ type }) => RECORD_LABELS[type]),
    ...Array<string>(draftCount).fill('unfinished draft'),
    ...photos.map(() => 'photo'),
  ];
  const lines = Array.from(
    groupBy(labels, (label) => label),
    ([label, group]) => `• ${formatCount(group.length, label)}`,
  );
  return (
    <>
      <Notice
        icon="phone-portrait"
        title="Only on this phone"
        message={[...lines, '', message].join('\n')}
      />
      {photos.length > 0 && (
        <ListGroup title="Photos you can save">
          {photos.map(({ photo, uri }) => (
            <DeviceOnlyPhotoRow key={photo.id} photo={photo} uri={uri} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
