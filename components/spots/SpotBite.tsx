import type { ReactElement } from 'react';
import { useBiteInput } from '@/context/useBiteInput';
import { useFormats } from '@/context/useFormats';
import { useSavedWeather } from '@/context/useSavedWeather';
import { useServices } from '@/context/useServices';
import { biteAt } from '@/utils/bite/forecast';
import type { Spot } from '@/utils/spots/spot';
import { weatherCaveat } from '@/utils/weather/status';
import { Text } from '../Text';
import { GRADE_TONES } from '../theme';

/** The index at a spot, if saved weather covers it. This never makes a request. */
export function SpotBite({ spot }: { spot: Spot }): ReactElement | null {
  const { sample } = useServices().weather;
  const { units } = useFormats();
  const snapshot = useSavedWeather(spot);
  const input = useBiteInput(spot.lat, snapshot);
  const bite = snapshot && biteAt(input);
  if (!bite?.hour) return null;
  const caveat = weatherCaveat({ place: spot, snapshot, sample, now: input.now }, units);
  return (
    <Text testID="spot-bite" size="small" strong tone={GRADE_TONES[bite.grade]}>
      {input.species.name} bite {bite.index}, {bite.grade}
      {caveat && (
        <Text size="small" tone="slate">
          {' '}
          ({caveat})
        </Text>
      )}
    </Text>
  );
}
