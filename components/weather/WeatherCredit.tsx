import type { ReactElement } from 'react';
import { useLogbook } from '@/context/logbook';
import { Text } from '../Text';

export function WeatherCredit(): ReactElement | null {
  const { credit } = useLogbook().weather;
  return credit ? (
    <Text size="tiny" className="text-center">
      {credit}
    </Text>
  ) : null;
}
