import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '@/utils/numbers';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { palette } from '../theme';

type Props = {
  label: string;
  testID: string;
  /** Points from the zero of the scale, which is the top of the parent. */
  at: number;
  min?: number;
  max: number;
  /** Counted from the right, so that two grips never collide. */
  column?: number;
  valueText: string;
  onMove: (at: number) => void;
};

const GRIP = 48;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** A line across the scale, dragged by its grip on the UI thread. */
export function Handle({
  label,
  testID,
  at,
  min = 0,
  max,
  column = 0,
  valueText,
  onMove,
}: Props): ReactElement {
  const position = useSharedValue(at);
  const grabbed = useSharedValue<number | null>(null);
  useEffect(() => {
    if (grabbed.get() === null) position.set(at);
  }, [at, grabbed, position]);

  // Measured from where the finger came down, so the first points of a drag are not lost.
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      'worklet';
      grabbed.set(absoluteY - position.get());
    })
    .onUpdate(({ absoluteY }) => {
      'worklet';
      const next = Math.min(max, Math.max(min, absoluteY - (grabbed.get() ?? 0)));
      position.set(next);
      scheduleOnRN(onMove, next);
    })
    .onFinalize(() => {
      'worklet';
      grabbed.set(null);
    });
  const lineMotion = useAnimatedStyle(() => ({ transform: [{ translateY: position.get() }] }));
  // At the ends of the scale the grip stops short, to stay on screen.
  const gripMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(max - GRIP, Math.max(0, position.get() - GRIP / 2)) }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, lineMotion]} />
      <GestureDetector gesture={pan}>
        <Animated.View
          testID={testID}
          collapsable={false}
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={Math.round(min)}
          aria-valuemax={Math.round(max)}
          aria-valuenow={Math.round(at)}
          aria-valuetext={valueText}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(clamp(at + (nativeEvent.actionName === 'increment' ? 6 : -6), min, max))
          }
          style={[styles.grip, { right: column * (GRIP + 2) }, gripMotion]}
        >
          <Icon name="chevron-expand" size={18} tone="white" />
          <Text size="tiny" strong tone="white" allowFontScaling={false} selectable={false}>
            {label}
          </Text>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: palette.alarm,
    pointerEvents: 'none',
  },
  grip: {
    position: 'absolute',
    top: 0,
    width: GRIP,
    height: GRIP,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.alarm,
  },
});
