import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { RecordStore } from '@/storage/recordStore';

import { countDrafts } from '../../tests/support/stores';
import { useDraftForm } from './useDraftForm';
import { MemberContext } from './useMember';

const OPTIONS = {
  draftKey: 'goal:new',
  schema: z.object({ title: z.string() }),
  initialValues: { title: '' },
};

async function renderDraftForm() {
  const store = new RecordStore();
  const { result } = await renderHook(() => useDraftForm(OPTIONS), {
    wrapper: ({ children }) => <MemberContext value={{ store }}>{children}</MemberContext>,
  });
  return { store, ...result.current };
}

it('saves once for two submissions in the same tick', async () => {
  const { handleSubmit, clearDraft } = await renderDraftForm();
  const saveValues = jest.fn(clearDraft);
  const submitForm = handleSubmit(saveValues);

  await act(() => Promise.all([submitForm(), submitForm()]));

  expect(saveValues).toHaveBeenCalledTimes(1);
});

it('creates no draft from a change after clearDraft', async () => {
  const { store, form, clearDraft } = await renderDraftForm();
  clearDraft();

  await act(async () => form.setValue('title', 'Autocorrected'));

  expect(countDrafts(store)).toBe(0);
});
