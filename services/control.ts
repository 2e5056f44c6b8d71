import { UserError } from '@/utils/errors';
import type { OnProgress } from '@/utils/progress';

/** How long work reports its progress, and is told to stop. */
export type Control = { onProgress?: OnProgress; signal?: AbortSignal };

export class Cancelled extends UserError {
  message = 'It was cancelled, and nothing has been changed.';
}

/** Marks a step of the work, and ends the work there if the user has cancelled it. */
export function step({ onProgress, signal }: Control, done: number, total: number): void {
  if (signal?.aborted) throw new Cancelled();
  onProgress?.({ done, total });
}
