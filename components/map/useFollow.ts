import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/context/useServices';
import type { Point } from '@/utils/geography';
import { viewAbove, zoomToSee } from '@/utils/map/guidance';
import type { MapView } from './useMapView';

/**
 * On the way to a target, keeps the user in the middle of what a card leaves free. The map zooms in
 * as they near it, until they choose a zoom themselves.
 */
export function useFollow(map: MapView, target: Point | null, cardHeight: number): void {
  const { locator } = useServices();
  const { view, size } = map;
  const ownZoom = useRef<number | null>(null);

  const catchUp = useEffectEvent(() => {
    const { fix } = locator.get();
    if (!fix || !target || !view || !size) return;
    // A native map settles near the zoom that it was asked for, not on it.
    if (ownZoom.current !== null && Math.abs(view.zoom - ownZoom.current) > 0.5) {
      ownZoom.current = Infinity;
      return map.follow(viewAbove(cardHeight, fix, view.zoom));
    }
    ownZoom.current = zoomToSee(target, fix, { ...size, height: size.height - cardHeight });
    map.follow(viewAbove(cardHeight, fix, ownZoom.current));
  });

  const active = map.following && target !== null && view !== null;
  useEffect(() => {
    ownZoom.current = null;
  }, [active, target]);
  useEffect(() => {
    if (!active) return;
    catchUp();
    return locator.subscribe(() => catchUp());
  }, [active, target, cardHeight, size, locator]);
}
