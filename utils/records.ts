import type { Point } from './geography';
import type { CalendarDate } from './time';

// What the angler stores. Times are milliseconds since 1970, and measures are metric.

export const BOTTOM_TYPES = ['unknown', 'mud', 'sand', 'gravel', 'rock', 'weed', 'clay'] as const;
export type BottomType = (typeof BOTTOM_TYPES)[number];

export type Spot = Point & {
  id: string;
  name: string;
  depthM: number | null;
  bottomType: BottomType;
  bait: string | null;
  notes: string | null;
  createdAt: number;
  updatedAt: number;
};

export type Catch = {
  id: string;
  species: string;
  lengthCm: number | null;
  weightKg: number | null;
  /** A file name within the photo folder, since iOS moves that folder on updates. */
  photoUri: string | null;
  spotId: string | null;
  caughtAt: number;
  bait: string | null;
  notes: string | null;
  measuredWithRuler: boolean;
};

export type Plan = { id: string; date: CalendarDate; spotId: string | null; note: string };
