import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { ChipField } from '@/components/common/ChipField';
import { useTodayGoals } from '@/hooks/goals/useTodayGoals';
import { useToday } from '@/hooks/useToday';
import { selectSuggestedTitles, type GoalFormValues } from '@/logic/goals/goals';

/** Offers titles while the form's `title` is empty. */
export function TitleSuggestions({ form }: { form: UseFormReturn<GoalFormValues> }): ReactNode {
  const currentTitle = useWatch({ control: form.control, name: 'title' });
  const titles = selectSuggestedTitles(useToday(), useTodayGoals());
  if (currentTitle !== '' || titles.length === 0) return null;
  return (
    <ChipField label="Need an idea?">
      {titles.map((title) => (
        <Chip
          key={title}
          icon="sparkles-outline"
          label={title}
          onPress={() => form.setValue('title', title, { shouldValidate: true })}
        />
      ))}
    </ChipField>
  );
}
