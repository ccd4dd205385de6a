import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useNarration } from '@/hooks/narration/useNarration';
import { useNarrationVoices } from '@/hooks/narration/useNarrationVoices';

// Rendered inline, because an open sheet would cover a toast.
const FAILURE_MESSAGE = 'We couldn’t read that aloud. You could try another voice in Settings.';

interface NarrationButtonProps {
  text: string;
  label?: string;
  /** `text` has no background or side padding, for use in a speech bubble. */
  variant?: 'tonal' | 'outlined' | 'text';
}

/** Starts and stops the narration of `text`. Renders nothing when the device has no voice. */
export function NarrationButton({
  text,
  label = 'Listen',
  variant = 'tonal',
}: NarrationButtonProps): ReactNode {
  const { data: voices = [] } = useNarrationVoices();
  const { isSpeaking, hasFailed, toggleNarration } = useNarration(text);
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : undefined);

  if (voices.length === 0) return null;
  return (
    <>
      <Button
        label={isSpeaking ? 'Stop' : label}
        icon={isSpeaking ? 'stop' : 'volume-medium'}
        variant={variant}
        compact
        onPress={toggleNarration}
        style={styles.button}
      />
      {hasFailed && (
        <AppText variant="caption" color="error" role="alert">
          {FAILURE_MESSAGE}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
