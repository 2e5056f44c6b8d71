import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/** A finger that has moved less than this is still a tap. */
const SLOP = 8;

/** Reports where a view is tapped or dragged across, and leaves a drag up or down to the scroller. */
export function useScrub(onTouch: (x: number) => void): ViewProps {
  const touch = useRef({ pageX: 0, pageY: 0, locationX: 0, across: false });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !touch.current.across,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX } }) {
      touch.current = { pageX, pageY, locationX, across: false };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const from = touch.current;
      const [dx, dy] = [pageX - from.pageX, pageY - from.pageY];
      if (Math.abs(dx) > Math.max(SLOP, Math.abs(dy))) from.across = true;
      if (from.across) onTouch(from.locationX + dx);
    },
    onResponderRelease({ nativeEvent: { pageY } }) {
      const from = touch.current;
      if (!from.across && Math.abs(pageY - from.pageY) <= SLOP) onTouch(from.locationX);
    },
  };
}
