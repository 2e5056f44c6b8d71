import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The props by which a keyboard steps a slider. */
export const arrowKeys = (step: (by: number) => void): object => ({
  tabIndex: 0,
  onKeyDown: ({ key }: KeyboardEvent) => STEPS[key] && step(STEPS[key]),
});
