import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/common/FormTextField';
import type { EntryValues } from '@/logic/journal/entryForm';

/** It must be inside a FormProvider of EntryValues. */
export function EntryTextField({ isFreeEntry }: { isFreeEntry: boolean }): ReactElement {
  const { control } = useFormContext<EntryValues>();
  return (
    <FormTextField
      control={control}
      name="text"
      label={isFreeEntry ? 'What’s on your mind?' : 'Anything to add?'}
      placeholder={
        isFreeEntry ? 'Write as much as you like, or leave this blank' : 'Only if you want to'
      }
      multiline
      style={isFreeEntry && styles.tallInput}
    />
  );
}

const styles = StyleSheet.create({ tallInput: { minHeight: 200 } });
