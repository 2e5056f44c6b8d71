import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useReducer } from 'react';

/** False at first, and then true in a render that a tap can interrupt, while its screen shows. */
export function useLater(): boolean {
  const focused = useIsFocused();
  // A reducer runs when that render does, so one that a tap has put off finds that the user has left.
  const [due, ask] = useReducer((was: boolean) => was || focused, false);
  useEffect(() => {
    if (focused && !due) startTransition(ask);
  }, [focused, due]);
  return due;
}
