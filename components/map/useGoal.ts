import { useEffect, useEffectEvent, useState } from 'react';
import type { Viewport } from '@/utils/map/viewport';

/** Calls `move` for each goal set after mounting. One from before is out of date by then. */
export function useGoal(goal: Viewport | null, move: (goal: Viewport) => void): void {
  const [atMount] = useState(goal);
  const onGoal = useEffectEvent(move);
  useEffect(() => {
    if (goal && goal !== atMount) onGoal(goal);
  }, [goal, atMount]);
}
