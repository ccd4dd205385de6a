import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { getDraft, removeDraft, saveDraft } from '@/storage/drafts';

import { useRecordStore } from './useRecords';

interface DraftFormOptions<Values extends FieldValues> {
  /** Read once, on mount, as is `initialValues`. */
  draftKey: string;
  schema: z.ZodType<Values>;
  initialValues: Values;
}

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** `form.handleSubmit`, except that it ignores a submission after `clearDraft`: a double tap. */
  handleSubmit: UseFormReturn<Values>['handleSubmit'];
  /** Removes the draft and finishes the form. Later changes create no draft. */
  clearDraft: () => void;
}

/** A validated form whose values survive a restart until `clearDraft` is called. */
export function useDraftForm<Values extends FieldValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const store = useRecordStore();
  const isFinished = useRef(false);
  const [{ draftKey, initialValues }] = useState(options);
  const [storedDraft] = useState(() => getDraft<Values>(store, draftKey));
  const form = useForm<Values>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...storedDraft } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // iOS applies a pending autocorrection when the input of a closing form loses focus.
          if (isFinished.current) return;
          // react-hook-form mutates `values`, and the store detects changes by reference.
          saveDraft(store, draftKey, { ...values }, initialValues);
        },
      }),
    [form, store, draftKey, initialValues],
  );

  return {
    form,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit((values) => (isFinished.current ? undefined : onValid(values)), onInvalid),
    clearDraft: () => {
      isFinished.current = true;
      removeDraft(store, draftKey);
    },
  };
}
