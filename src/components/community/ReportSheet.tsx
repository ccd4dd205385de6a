import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { OptionCard } from '@/components/common/OptionCard';
import { OptionGroup } from '@/components/common/OptionGroup';
import { useToast } from '@/components/common/ToastProvider';
import { SupportLines } from '@/components/support/SupportLines';
import { useMember } from '@/hooks/useMember';
import {
  getTargetType,
  REPORT_REASON_LABELS,
  type Content,
  type ReportReason,
} from '@/logic/community/content';
import { getErrorMessage } from '@/services/api/errors';
import { refetchCommunity } from '@/services/community/queryCache';
import { addReportedId } from '@/services/community/reportedContent';
import { reportContent } from '@/services/community/requests';

const REASON_OPTIONS = [
  { value: 'unkind', caption: 'Judging or hurtful', icon: 'sad', pastel: 'lilac' },
  { value: 'unsafe', caption: 'Someone could be harmed', icon: 'help-buoy', pastel: 'peach' },
  { value: 'spam', caption: 'Selling or advertising', icon: 'megaphone', pastel: 'butter' },
  { value: 'other', caption: 'It doesn’t belong here', icon: 'chatbox-ellipses', pastel: 'sky' },
] as const;

interface ReportSheetProps {
  content: Content;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ content, visible, onClose }: ReportSheetProps): ReactElement {
  const { api, store } = useMember();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const reportMutation = useMutation({
    mutationFn: (chosenReason: ReportReason) => reportContent(api, content, chosenReason),
    onSuccess: (isCreated, chosenReason) => {
      addReportedId(store, content.id);
      void refetchCommunity(queryClient);
      if (chosenReason === 'unsafe') return;
      onClose();
      showToast(
        isCreated
          ? 'Thank you. A moderator will take a look.'
          : 'Thank you. We already have your report.',
      );
    },
  });
  // The support lines depend on no response, so they are also shown offline.
  const isSupportVisible = reportMutation.variables === 'unsafe';

  const footer =
    isSupportVisible && reportMutation.isSuccess ? (
      <Button label="Done" onPress={onClose} />
    ) : (
      <>
        {reportMutation.isError && (
          <Notice
            tone="error"
            message={getErrorMessage(reportMutation.error, {
              not_found: 'This has already been removed.',
            })}
          />
        )}
        <Button
          label="Send report"
          disabled={reason === null}
          loading={reportMutation.isPending}
          onPress={() => reason && reportMutation.mutate(reason)}
        />
      </>
    );

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={
        reportMutation.isSuccess
          ? 'Thank you for telling us'
          : `Report this ${getTargetType(content)}`
      }
      footer={footer}
    >
      {isSupportVisible ? (
        <>
          <AppText>
            A moderator may not see this straight away. If you or someone else needs help now, these
            people can help.
          </AppText>
          <SupportLines />
        </>
      ) : (
        <>
          <AppText color="onSurfaceVariant">Nobody is told who sent a report.</AppText>
          <OptionGroup label="Reason">
            {REASON_OPTIONS.map(({ value, ...appearance }) => (
              <OptionCard
                key={value}
                {...appearance}
                title={REPORT_REASON_LABELS[value]}
                selected={reason === value}
                onPress={() => setReason(value)}
              />
            ))}
          </OptionGroup>
        </>
      )}
    </BottomSheet>
  );
}
