import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Slider } from '@/components/common/Slider';
import { useFocusSession, usePlaybackFlags } from '@/hooks/relax/useFocusSession';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '@/logic/relax/timer';

interface TimerSheetProps {
  visible: boolean;
  currentMinutes: number;
  onClose: () => void;
}

const DURATION_OPTIONS = [5, 10, 15, 25, 45, 60].map((value) => ({ value, label: `${value} min` }));

export function TimerSheet({ visible, currentMinutes, onClose }: TimerSheetProps): ReactElement {
  const session = useFocusSession();
  const { hasTimer } = usePlaybackFlags();
  const [selectedMinutes, setSelectedMinutes] = useState<number | null>(null);
  const minutes = selectedMinutes ?? currentMinutes;

  function closeSheet(): void {
    setSelectedMinutes(null);
    onClose();
  }

  function saveMinutes(): void {
    session.setTimerMinutes(minutes);
    if (hasTimer) session.startTimer(minutes);
    closeSheet();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title="How long feels right?"
      footer={<Button label={hasTimer ? 'Restart timer' : 'Set timer'} onPress={saveMinutes} />}
    >
      <AppText variant="title" color="primary" align="center">
        {minutes} minutes
      </AppText>
      <Slider
        label="timer length"
        min={MIN_TIMER_MINUTES}
        max={MAX_TIMER_MINUTES}
        value={minutes}
        valueText={`${minutes} minutes`}
        showButtons
        onChange={setSelectedMinutes}
      />
      <ChipGroup
        label="Suggested lengths"
        scrollable
        options={DURATION_OPTIONS}
        value={minutes}
        onChange={setSelectedMinutes}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        Your sounds fade away at the end. With no sounds on, you’ll hear a soft chime.
      </AppText>
    </BottomSheet>
  );
}
