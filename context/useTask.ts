import { useRef, useState } from 'react';
import { errorText } from '@/utils/errors';

export type Task = {
  busy: boolean;
  /** Why the last run failed. */
  problem: string | null;
  /** Does nothing while a run is under way, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
  dismiss: () => void;
};

/** Something that the user starts, that takes a moment, and that can fail. */
export function useTask(): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    work()
      .catch((error: unknown) => setProblem(errorText(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return { busy, problem, run, dismiss: () => setProblem(null) };
}
