import type { ReactElement } from 'react';

import { Pill } from '@/components/common/Pill';
import { formatSeverity } from '@/logic/rooms/severity';
import { getSeverityColor } from '@/theme/colors';

export function SeverityPill({ severity }: { severity: number }): ReactElement {
  return <Pill label={formatSeverity(severity)} fillColor={getSeverityColor(severity)} />;
}
