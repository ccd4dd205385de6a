import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { MemberProvider } from '@/components/app/MemberProvider';
import type { ButtonAction } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QuestionPage } from '@/components/common/QuestionPage';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { WelcomeIllustration } from '@/components/illustrations/WelcomeIllustration';
import { OnboardingField } from '@/components/onboarding/OnboardingField';
import { AnimatedPet } from '@/components/pet/AnimatedPet';
import { useIsShortLayout } from '@/hooks/common/useIsShortLayout';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useMember } from '@/hooks/useMember';
import { useSessionManager } from '@/hooks/useSession';
import { onboardingFormSchema, type OnboardingFormValues } from '@/logic/onboarding';
import { DEFAULT_REMINDER_TIME } from '@/logic/reminders/reminderTime';
import { normalizeTimeZone } from '@/logic/timeZones';
import { getErrorMessage, getFieldErrorMessage } from '@/services/api/errors';
import { completeOnboarding } from '@/services/session/onboarding';

interface OnboardingStep {
  fieldName: keyof OnboardingFormValues;
  title: string;
  description: string;
  renderIllustration?: (values: OnboardingFormValues, isShortLayout: boolean) => ReactNode;
}

const STEPS: readonly [OnboardingStep, ...OnboardingStep[]] = [
  {
    fieldName: 'displayName',
    title: 'What shall we call you?',
    description: 'A nickname is fine. Other members only see it if you write in the community.',
    renderIllustration: (_values, isShortLayout) => (
      <WelcomeIllustration width={isShortLayout ? 120 : 230} />
    ),
  },
  {
    fieldName: 'species',
    title: 'Who will keep you company?',
    description: 'They grow with each small step you take, and they never mind a day off.',
  },
  {
    fieldName: 'petName',
    title: 'What’s their name?',
    description: 'They’re still fast asleep. Your first steps will wake them.',
    renderIllustration: ({ species }) => <AnimatedPet species={species} stage="egg" size={160} />,
  },
  {
    fieldName: 'timezone',
    title: 'Is this your time zone?',
    description: 'It tells Sunpatch when your new day begins. Tap it to choose another.',
    renderIllustration: () => <SpotIllustration name="calendar" />,
  },
  {
    fieldName: 'reminderTime',
    title: 'Would a daily reminder help?',
    description: 'One quiet note a day. It never says what Sunpatch is for.',
  },
];

export function OnboardingPage(): ReactElement {
  return (
    <MemberProvider>
      <OnboardingForm />
    </MemberProvider>
  );
}

function OnboardingForm(): ReactElement {
  const member = useMember();
  const sessionManager = useSessionManager();
  const isShortLayout = useIsShortLayout();
  const [stepIndex, setStepIndex] = useState(0);
  const { form, clearDraft } = useDraftForm<OnboardingFormValues>({
    draftKey: 'onboarding',
    schema: onboardingFormSchema,
    initialValues: {
      displayName: '',
      species: 'cat',
      petName: '',
      timezone: normalizeTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone),
      reminderTime: DEFAULT_REMINDER_TIME,
    },
  });
  const onboardingMutation = useMutation({
    mutationFn: (reminderTime: string | null) => {
      const { displayName, timezone, petName, species } = onboardingFormSchema.parse(
        form.getValues(),
      );
      const pet = { name: petName, species };
      return completeOnboarding(member, { displayName, timezone, reminderTime, pet });
    },
    onSuccess: clearDraft,
    onError: (error) => {
      const message = getFieldErrorMessage(error, 'displayName');
      if (!message) return;
      form.setError('displayName', { message });
      setStepIndex(0);
    },
  });
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;

  async function submitStep(): Promise<void> {
    onboardingMutation.reset();
    if (isLastStep) onboardingMutation.mutate(form.getValues('reminderTime'));
    else if (await form.trigger(step.fieldName)) setStepIndex(stepIndex + 1);
  }

  function getSecondaryAction(): ButtonAction | undefined {
    if (isFirstStep) {
      return {
        label: 'Use a different e-mail',
        onPress: () => void sessionManager.signOut(member),
      };
    }
    if (isLastStep) {
      return { label: 'No reminder, thanks', onPress: () => onboardingMutation.mutate(null) };
    }
    return undefined;
  }

  return (
    <QuestionPage
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      title={step.title}
      description={step.description}
      illustration={step.renderIllustration?.(form.getValues(), isShortLayout)}
      onBack={isFirstStep ? undefined : () => setStepIndex(stepIndex - 1)}
      onNext={submitStep}
      nextLabel={isLastStep ? 'Remind me' : 'Next'}
      nextLoading={onboardingMutation.isPending}
      secondaryAction={getSecondaryAction()}
    >
      {isLastStep && onboardingMutation.isError && (
        <Notice tone="error" message={getErrorMessage(onboardingMutation.error)} />
      )}
      <OnboardingField
        key={step.fieldName}
        control={form.control}
        name={step.fieldName}
        onSubmit={submitStep}
      />
    </QuestionPage>
  );
}
