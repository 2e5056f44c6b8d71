import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Draws its children after what is around them, in a render that a tap can interrupt. Nested, it
 * builds a screen a part at a time, and stops while the user is on another.
 */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [due, setDue] = useState(false);
  useEffect(() => {
    if (focused) startTransition(() => setDue(true));
  }, [focused]);
  return due ? children : null;
}
