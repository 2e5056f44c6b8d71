import { startTransition, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type Size, type Viewport } from '@/utils/map/viewport';
import { clamp } from '@/utils/numbers';
import type { SurfaceProps } from './surface';

export type MapView = Pick<SurfaceProps, 'goal' | 'onViewChange' | 'onDrag'> & {
  /** Null until the map has a size and knows where to open. */
  view: Viewport | null;
  size: Size | null;
  /** Whether the map was last sent after the user, and has not been taken elsewhere since. */
  following: boolean;
  /** Whether the user has pressed a zoom button since the map began to follow. */
  zoomChosen: boolean;
  setSize: (size: Size) => void;
  moveTo: (view: Viewport) => void;
  /** Like `moveTo`, for a view of the user. Without one, the map stays where it is for now. */
  follow: (view?: Viewport) => void;
  zoomBy: (levels: number) => void;
};

/** The view of a map, kept above its surface so that it outlives a switch between them. */
export function useMapView(
  opening: (size: Size) => Viewport | null,
  onSettle?: (view: Viewport) => void,
): MapView {
  const [size, setSize] = useState<Size | null>(null);
  const [view, setView] = useState<Viewport | null>(null);
  const [goal, setGoal] = useState<Viewport | null>(null);
  const [following, setFollowing] = useState(false);
  const [zoomChosen, setZoomChosen] = useState(false);

  const first = !view && size && opening(size);
  if (first) setView(first);

  function onViewChange(next: Viewport, settled: boolean): void {
    // While a finger moves the map, new markers are drawn in slices between its frames.
    if (!settled) return startTransition(() => setView(next));
    setView(next);
    onSettle?.(next);
  }
  function go(next: Viewport): void {
    setGoal({ ...next });
    onViewChange(next, true);
  }
  return {
    view,
    goal,
    size,
    following,
    zoomChosen,
    setSize,
    onViewChange,
    onDrag: () => setFollowing(false),
    moveTo(next) {
      setFollowing(false);
      go(next);
    },
    follow(next) {
      setFollowing(true);
      if (!following || !next) setZoomChosen(false);
      if (next) go(next);
    },
    zoomBy(levels) {
      setZoomChosen(true);
      if (view) go({ ...view, zoom: clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM) });
    },
  };
}
