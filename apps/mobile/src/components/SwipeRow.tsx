import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTION_WIDTH = 96;
const TOUCH_SLOP = 12;
const SNAP_ANIMATION = { duration: 150 };

interface SwipeRowProps {
  /** The action closes when this changes, so that a recycled row can't apply it to a new item. */
  itemId: string;
  /** Rendered only while it is visible, so that a screen reader never finds a hidden button. */
  renderAction: (closeAction: () => void) => ReactNode;
  /** The content must ignore presses while the action is visible, so that a swipe is no tap. */
  renderContent: (isActionVisible: boolean) => ReactNode;
}

/** A swipe to the left slides an action in, and leaves the row's own text in view. */
export function SwipeRow({ itemId, renderAction, renderContent }: SwipeRowProps): ReactNode {
  const [isActionVisible, setActionVisible] = useState(false);
  const actionWidth = useSharedValue(0);
  const actionStyle = useAnimatedStyle(() => ({ width: actionWidth.get() }));

  const snapAction = useCallback(
    (isOpen: boolean) => {
      'worklet';
      actionWidth.set(
        withTiming(isOpen ? ACTION_WIDTH : 0, SNAP_ANIMATION, (hasFinished) => {
          if (hasFinished && !isOpen) scheduleOnRN(setActionVisible, false);
        }),
      );
    },
    [actionWidth],
  );
  const closeAction = useCallback(() => snapAction(false), [snapAction]);

  useEffect(
    () => (isActionVisible ? closeAction : undefined),
    [itemId, isActionVisible, closeAction],
  );

  // A new config object would reconfigure the gesture handler on every render.
  const panConfig = useMemo<PanGestureConfig>(
    () => ({
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onActivate: () => {
        'worklet';
        scheduleOnRN(setActionVisible, true);
      },
      onUpdate: ({ changeX }) => {
        'worklet';
        actionWidth.set(clamp(actionWidth.get() - changeX, 0, ACTION_WIDTH));
      },
      onDeactivate: ({ velocityX }) => {
        'worklet';
        snapAction(actionWidth.get() - velocityX / 20 > ACTION_WIDTH / 2);
      },
    }),
    [actionWidth, snapAction],
  );
  const panGesture = usePanGesture(panConfig);

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.row}>
        <View style={styles.content}>
          {renderContent(isActionVisible)}
          {/* As in iOS lists, a tap on an open row only closes its action. */}
          {isActionVisible && (
            <View
              style={StyleSheet.absoluteFill}
              collapsable={false}
              onStartShouldSetResponder={() => true}
              onResponderRelease={closeAction}
            />
          )}
        </View>
        <Animated.View style={[styles.clip, actionStyle]}>
          {isActionVisible && <View style={styles.action}>{renderAction(closeAction)}</View>}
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
