import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Marks a row or card that opens a screen or a sheet. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={20} color="onSurfaceVariant" />;
}
