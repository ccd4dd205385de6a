import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { defineDraft, removeDraft, saveDraft } from '@/storage/drafts';

import { useRecordStore } from './useRecords';

interface DraftFormOptions<Values extends FieldValues> {
  /** Read once, on mount, as is `initialValues`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  initialValues: Values;
}

/** A validated form whose values survive a restart until `clearDraft` is called. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): { form: UseFormReturn<Values>; clearDraft: () => void } {
  const store = useRecordStore();
  const [{ draftKey, initialValues }] = useState(options);
  const [storedDraft] = useState(() => store.getLocalValue(defineDraft<Values>(draftKey)));
  const form = useForm<Values>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...storedDraft } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // react-hook-form mutates `values`, and the store detects changes by reference.
        callback: ({ values }) => saveDraft(store, draftKey, { ...values }, initialValues),
      }),
    [form, store, draftKey, initialValues],
  );

  return { form, clearDraft: () => removeDraft(store, draftKey) };
}
