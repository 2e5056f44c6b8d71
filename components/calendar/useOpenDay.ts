import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { CalendarDate } from '@/utils/time';
import { RETURN_EVENT } from './returnEvent';

/**
 * The day whose sheet shows. The sheet gives way to a plan's form, and comes back only once that has
 * gone: iOS can refuse to present it while the form's own question is still closing.
 */
export function useOpenDay(): [CalendarDate | null, (date: CalendarDate | null) => void] {
  const stack = useNavigation().getParent<NativeStackNavigationProp<ParamListBase>>();
  const focused = useIsFocused();
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [covered, setCovered] = useState(false);

  useEffect(() => stack.addListener('blur', () => setCovered(true)), [stack]);
  useEffect(() => stack.addListener(RETURN_EVENT, () => setCovered(!stack.isFocused())), [stack]);

  function open(day: CalendarDate | null): void {
    setDate(day);
    setCovered(false);
  }
  return [focused && !covered ? date : null, open];
}
