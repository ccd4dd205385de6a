import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs the touches on its parent for a moment after it mounts, so that the second tap of a
 * double tap cannot press a control that the first one revealed. Render it as the last child, and
 * change its `key` when the controls change.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A view that draws nothing is removed from the native tree unless collapsable is false.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
