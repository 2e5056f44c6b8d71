import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Pauses its children while their screen is covered. A browser gives them no size then, and a list
 * would go on drawing rows, trying to fill its window.
 */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
