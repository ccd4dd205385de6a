import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useRecordStore, useStoreSelector } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { removeUnreachableGoalDrafts, type GoalFormTarget } from '@/services/goals/goalForm';
import { isSourceCompleted } from '@/services/xpAwards';

import { GoalCard } from './GoalCard';
import { GoalEditorSheet } from './GoalEditorSheet';

export function TodayGoals(): ReactElement {
  const store = useRecordStore();
  const goals = useTodayGoals();
  const completedCount = useStoreSelector(
    (store) => goals.filter((goal) => isSourceCompleted(store, 'goal', goal.id)).length,
  );
  const editor = useSheetState<GoalFormTarget>();
  useEffect(() => removeUnreachableGoalDrafts(store, goals), [store, goals]);

  return (
    <>
      <SectionHeader
        title="Today’s goals"
        caption={goals.length > 0 ? `${completedCount} of ${goals.length} done` : undefined}
        action={
          <Button
            variant="tonal"
            icon="add"
            label="Add goal"
            onPress={() => editor.openSheet({})}
          />
        }
      />
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} onEdit={editor.openSheet} />
      ))}
      {goals.length === 0 && (
        <Card>
          <EmptyState
            compact
            illustration="goals"
            title="Add one small step for today"
            message="Two minutes is enough to count."
          />
        </Card>
      )}
      {editor.target && (
        <GoalEditorSheet
          key={editor.openCount}
          visible={editor.isVisible}
          target={editor.target}
          onClose={editor.closeSheet}
        />
      )}
    </>
  );
}
