import type { ReactNode } from 'react';

/** On a phone, a screen that is covered keeps its size, so there is nothing to do. */
export const WhileShown = ({ children }: { children: ReactNode }): ReactNode => children;
