import {
  useIsFocused,
  useNavigation,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Scrolls to the index when it is what the user came for: when another screen has sent them to
 * this tab by name, as "Forecast here" does, or `subject` has changed. Going back keeps the place.
 */
export function useTopOnArrival(scroller: RefObject<ScrollView | null>, subject: string): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const seen = useRef<{ subject: string; order?: object }>({ subject });

  useEffect(() => {
    if (!focused) return;
    // Each such order is a new object in the params of the tabs' own route.
    const order = navigation.getParent()?.getState()?.routes[0].params as
      NavigatorScreenParams<ParamListBase> | undefined;
    const sent = order !== seen.current.order && order?.screen === 'Dashboard';
    if (sent || subject !== seen.current.subject)
      scroller.current?.scrollTo({ y: 0, animated: false });
    seen.current = { subject, order };
  }, [focused, navigation, scroller, subject]);
}
