import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { ListGroup } from '@/components/common/ListGroup';
import { TimeZoneRow } from '@/components/profile/TimeZoneRow';
import { ReminderTimePicker } from '@/components/reminders/ReminderTimePicker';
import type { OnboardingFormValues } from '@/logic/onboarding';
import { MAX_NAME_LENGTH } from '@/logic/profile';

import { SpeciesPicker } from './SpeciesPicker';

interface OnboardingFieldProps {
  control: Control<OnboardingFormValues>;
  name: keyof OnboardingFormValues;
  onSubmit: () => void;
}

export function OnboardingField({ control, name, onSubmit }: OnboardingFieldProps): ReactElement {
  switch (name) {
    case 'displayName':
    case 'petName':
      return (
        <FormTextField
          control={control}
          name={name}
          label={name === 'displayName' ? 'Display name' : 'Pet name'}
          maxCodePoints={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={onSubmit}
        />
      );
    case 'species':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field }) => <SpeciesPicker value={field.value} onChange={field.onChange} />}
        />
      );
    case 'timezone':
      return (
        <ListGroup>
          <Controller
            control={control}
            name={name}
            render={({ field }) => <TimeZoneRow value={field.value} onChange={field.onChange} />}
          />
        </ListGroup>
      );
    case 'reminderTime':
      return (
        <Controller
          control={control}
          name={name}
          render={({ field }) => (
            <ReminderTimePicker value={field.value} onChange={field.onChange} />
          )}
        />
      );
  }
}
