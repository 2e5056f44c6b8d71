import { useEffect, useRef, useState } from 'react';
import { Cancelled, type Control } from '@/services/control';
import type { Progress } from '@/utils/progress';
import { useTask, type Task } from './useTask';

export type LongTask = Omit<Task, 'run'> & {
  progress: Progress;
  run: (work: (control: Control) => Promise<unknown>) => void;
  cancel: () => void;
};

const STEPS = 50;

/** A task that shows its progress and can be cancelled. Leaving the screen cancels it too. */
export function useLongTask(): LongTask {
  const task = useTask();
  const [done, setDone] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function start(work: Parameters<LongTask['run']>[0]): Promise<unknown> {
    running.current = new AbortController();
    setDone(0);
    return work({
      signal: running.current.signal,
      // In whole steps, so that the screen is not drawn again for every record.
      onProgress: (progress) => setDone(Math.floor((STEPS * progress.done) / progress.total)),
    }).catch((error: unknown) => {
      if (!(error instanceof Cancelled)) throw error;
    });
  }
  return {
    ...task,
    progress: { done, total: STEPS },
    run: (work) => task.run(() => start(work)),
    cancel: () => running.current?.abort(),
  };
}
