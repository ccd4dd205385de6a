import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { useNarration } from '@/hooks/narration/useNarration';
import { useNarrationVoices } from '@/hooks/narration/useNarrationVoices';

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
  const { isSpeaking, toggleNarration } = useNarration(text);

  if (voices.length === 0) return null;
  return (
    <Button
      label={isSpeaking ? 'Stop' : label}
      icon={isSpeaking ? 'stop' : 'volume-medium'}
      variant={variant}
      compact
      onPress={toggleNarration}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
