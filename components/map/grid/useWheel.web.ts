import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { clamp } from '@/utils/numbers';
import type { Camera } from './useCamera';

export function useWheel(surface: RefObject<View | null>, zoomAt: Camera['zoomAt']): void {
  const onZoom = useEffectEvent(zoomAt);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    function onWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      onZoom(clamp(-event.deltaY / 200, -1, 1), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    }
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [surface]);
}
