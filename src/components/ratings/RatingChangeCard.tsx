import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ValueBar } from '@/components/common/ValueBar';
import { SupportNotice } from '@/components/support/SupportNotice';
import type { RatingChange } from '@/logic/ratings';

const SUPPORT_RATING_THRESHOLD = 85;

interface RatingChangeCardProps {
  subject: 'feeling' | 'unease' | 'urge';
  change: RatingChange;
}

function describeChange({ subject, change: { before, after } }: RatingChangeCardProps): {
  title: string;
  message: string;
} {
  if (after < before) {
    return {
      title: `The ${subject} fell from ${before} to ${after}`,
      message: 'Remember this next time it feels as if it will never shift.',
    };
  }
  if (after === before) {
    return {
      title: `The ${subject} stayed at ${after}`,
      message:
        'It often takes longer than a few minutes to shift. You stayed with it all the same.',
    };
  }
  return {
    title: `The ${subject} rose from ${before} to ${after}`,
    message: 'That can happen when you give it your attention. It doesn’t mean you did it wrong.',
  };
}

export function RatingChangeCard({ subject, change }: RatingChangeCardProps): ReactElement {
  const { title, message } = describeChange({ subject, change });
  return (
    <>
      <Card>
        <AppText variant="bodyStrong">{title}</AppText>
        <ValueBar label="Before" value={change.before} color="outlineStrong" />
        <ValueBar label="After" value={change.after} />
        <AppText variant="caption" color="onSurfaceVariant">
          {message}
        </AppText>
      </Card>
      {subject !== 'urge' && change.after >= SUPPORT_RATING_THRESHOLD && (
        <SupportNotice message="That’s a lot to be feeling. Rest for a while, and talk to someone if it would help." />
      )}
    </>
  );
}
