import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Covers a screen for a moment after it comes to the front, so that the second half of a double
 * tap can't land on a button that has just appeared under the thumb.
 */
export function TapShield({ startsRaised = true }: { startsRaised?: boolean }): ReactNode {
  const [isRaised, setRaised] = useState(startsRaised);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setRaised(true);
      };
    }, []),
  );

  return (
    isRaised && <View testID="tap-shield" style={StyleSheet.absoluteFill} collapsable={false} />
  );
}
