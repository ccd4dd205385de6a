import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { PhotoPlaceholder } from './PhotoPlaceholder';

const FADE_DURATION_MS = 150;

export interface PhotoDisplayProps extends Pick<ImageProps, 'contentFit' | 'blurRadius'> {
  variant?: 'full' | 'thumbnail';
  /** The accessible name. Without it the image is decorative. */
  label?: string;
}

/** Fills its parent. A string `source` is a local file. */
export function PhotoImage({
  source,
  variant = 'full',
  label = '',
  ...imageProps
}: PhotoDisplayProps & { source: ImageSource | string }): ReactElement {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  // A change of connectivity mounts the image again, which retries the request.
  if (failure?.wasOnline === isOnline) {
    return (
      <PhotoPlaceholder
        illustration={isOnline ? 'photos' : 'offline'}
        compact={variant === 'thumbnail'}
      />
    );
  }
  return (
    <Image
      {...imageProps}
      source={source}
      accessible={label !== ''}
      accessibilityLabel={label}
      // A disk cache entry would outlive the deletion of the photo.
      cachePolicy="memory"
      transition={FADE_DURATION_MS}
      onLoad={() => setFailure(null)}
      onError={() => setFailure({ wasOnline: isOnline })}
      style={StyleSheet.absoluteFill}
    />
  );
}
