import { startTransition, useState } from 'react';
import type { Size, Viewport } from '@/utils/map/viewport';
import type { SurfaceProps } from './surface';

export type MapView = Pick<SurfaceProps, 'goal' | 'onViewChange'> & {
  /** Null until the map has a size and knows where to open. */
  view: Viewport | null;
  size: Size | null;
  setSize: (size: Size) => void;
  moveTo: (view: Viewport) => void;
};

/** The view of a map, kept above its surface so that it outlives a switch between them. */
export function useMapView(
  opening: (size: Size) => Viewport | null,
  onSettle?: (view: Viewport) => void,
): MapView {
  const [size, setSize] = useState<Size | null>(null);
  const [view, setView] = useState<Viewport | null>(null);
  const [goal, setGoal] = useState<Viewport | null>(null);

  const first = !view && size && opening(size);
  if (first) setView(first);

  function onViewChange(next: Viewport, settled: boolean): void {
    // While a finger moves the map, new markers are drawn in slices between its frames.
    if (!settled) return startTransition(() => setView(next));
    setView(next);
    onSettle?.(next);
  }
  function moveTo(next: Viewport): void {
    setGoal({ ...next });
    onViewChange(next, true);
  }
  return { view, goal, size, setSize, moveTo, onViewChange };
}
