import type { ReactNode } from 'react';
import { useLater } from './useLater';

/** Draws its children after what is around them. Nested, it builds a screen a part at a time. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useLater() ? children : null;
}
