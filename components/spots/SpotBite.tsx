import type { ReactElement } from 'react';
import { useBiteInput } from '@/context/useBiteInput';
import { useForecast } from '@/context/useForecast';
import { useLoaded } from '@/context/useLoaded';
import { useServices } from '@/context/useServices';
import { biteAt } from '@/utils/bite/forecast';
import type { Spot } from '@/utils/spots/spot';
import { isOlderThan, STALE_AFTER } from '@/utils/weather/snapshot';
import { Text } from '../Text';
import { GRADE_TONES } from '../theme';

/** The index at a spot, if cached weather covers it. This never makes a request. */
export function SpotBite({ spot }: { spot: Spot }): ReactElement | null {
  const { forecaster } = useServices();
  const newest = useForecast().snapshot?.fetchedAt;
  const snapshot =
    useLoaded([spot.lat, spot.lon, newest].join(), () => forecaster.cached(spot)) ?? null;
  const input = useBiteInput(spot.lat, snapshot);
  const bite = snapshot && biteAt(input);
  if (!snapshot || !bite?.hour) return null;
  return (
    <Text testID="spot-bite" size="small" strong tone={GRADE_TONES[bite.grade]}>
      {input.species.name} bite {bite.index}, {bite.grade}
      {isOlderThan(STALE_AFTER, snapshot, input.now) && ' (stale weather)'}
    </Text>
  );
}
