import type { ReactElement } from 'react';
import { useForecast } from '@/context/useForecast';
import { useServices } from '@/context/useServices';
import { Text } from '../Text';

export function WeatherCredit(): ReactElement | null {
  const { credit } = useServices().weather;
  const { snapshot } = useForecast();
  return credit && snapshot ? (
    <Text size="tiny" className="text-center">
      {credit}
    </Text>
  ) : null;
}
