import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTION_WIDTH = 96;
const SLOP = 12;
const SETTLE = { duration: 150 };

interface SwipeRowProps {
  /** Drawn only while it shows, so that a screen reader never meets a hidden button. */
  renderAction: (close: () => void) => ReactNode;
  children: ReactNode;
}

/** A swipe to the left slides an action in, and leaves the row's own text in view. */
export function SwipeRow({ renderAction, children }: SwipeRowProps): ReactNode {
  const [showsAction, setShowsAction] = useState(false);
  const width = useSharedValue(0);
  const reveal = useAnimatedStyle(() => ({ width: width.get() }));

  const settle = (isOpen: boolean): void => {
    'worklet';
    width.set(
      withTiming(isOpen ? ACTION_WIDTH : 0, SETTLE, (hasFinished) => {
        if (hasFinished && !isOpen) scheduleOnRN(setShowsAction, false);
      }),
    );
  };

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => scheduleOnRN(setShowsAction, true),
    onUpdate: ({ changeX }) => width.set(clamp(width.get() - changeX, 0, ACTION_WIDTH)),
    onDeactivate: ({ velocityX }) => settle(width.get() - velocityX / 20 > ACTION_WIDTH / 2),
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <Animated.View style={[styles.clip, reveal]}>
          {showsAction && <View style={styles.action}>{renderAction(() => settle(false))}</View>}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  clip: { overflow: 'hidden' },
  action: { flex: 1, width: ACTION_WIDTH },
});
