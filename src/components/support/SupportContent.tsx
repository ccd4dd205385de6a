import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SummaryCard } from '@/components/common/SummaryCard';
import { SELF_HELP_STATEMENT } from '@/data/support/professionalHelp';
import { spacing } from '@/theme/tokens';

import { ProfessionalHelp } from './ProfessionalHelp';
import { ReadOnlySafetyChecklist } from './ReadOnlySafetyChecklist';
import { SupportLines } from './SupportLines';

interface SupportContentProps {
  /** The default shows none of the member's answers, so it is safe while the app is locked. */
  checklist?: ReactNode;
}

/** The body of Support. Render it as the children of a scrollable `Screen`. */
export function SupportContent({
  checklist = <ReadOnlySafetyChecklist />,
}: SupportContentProps): ReactElement {
  return (
    <>
      <SummaryCard
        illustration="support"
        title="You’re not alone"
        message="If today feels like too much, talk to someone."
      />
      <SupportLines />
      <View style={styles.section}>{checklist}</View>
      <View style={styles.section}>
        <ProfessionalHelp />
      </View>
      <Notice title="About Sunpatch" message={SELF_HELP_STATEMENT} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.md },
});
