import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent for a moment after it mounts. Give it a `key` that changes when other controls
 * appear under the finger, so that the second tap of a double tap does not operate them.
 */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
