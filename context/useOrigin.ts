import type { Point } from '@/utils/geography';
import { nearMomentText } from '@/utils/time';
import { useFormats } from './useFormats';
import { useIsPresent } from './useIsPresent';
import { useNow } from './useNow';
import { usePosition } from './usePosition';
import { useServices } from './useServices';
import { useStore } from './useStore';

export type Origin = {
  point: Point | null;
  /** "from your picked point", to follow a distance. Null for a fresh fix, or with no point. */
  words: string | null;
};

/** What distances are measured from: the latest fix, else the manual point. */
export function useOrigin(): Origin {
  const { fix } = usePosition();
  const { manualPoint } = useStore(useServices().places);
  const present = useIsPresent(fix);
  const formats = useFormats();
  const now = useNow();
  if (!fix) return { point: manualPoint, words: manualPoint && 'from your picked point' };
  const taken = nearMomentText(fix.takenAt, now, formats);
  return { point: fix, words: present ? null : `from your position at ${taken}` };
}
