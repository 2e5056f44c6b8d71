import type { ReactElement } from 'react';
import { useForecast, useLogbook } from '@/context/logbook';
import { Text } from '../Text';

export function WeatherCredit(): ReactElement | null {
  const { credit } = useLogbook().weather;
  const { snapshot } = useForecast();
  return credit && snapshot ? (
    <Text size="tiny" className="text-center">
      {credit}
    </Text>
  ) : null;
}
