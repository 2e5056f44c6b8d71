import type { ReactElement } from 'react';
import type { Catch } from '@/utils/catches/catch';
import { tallyConditions } from '@/utils/catches/statistics';
import { Card } from '../Card';
import { Text } from '../Text';

type RowProps = { label: string; counts: Record<string, number>; testID: string };

function Counts({ label, counts, testID }: RowProps): ReactElement | null {
  const seen = Object.entries(counts).filter(([, count]) => count > 0);
  if (seen.length === 0) return null;
  return (
    <Text testID={testID} size="small">
      <Text size="small" strong>
        {label}:
      </Text>{' '}
      {seen.map(([name, count]) => `${name}\u00a0${count}`).join(', ')}
    </Text>
  );
}

export function ConditionCounts({ catches }: { catches: Catch[] }): ReactElement {
  const { pressure, wind, time, withWeather } = tallyConditions(catches);
  const weather =
    withWeather < catches.length
      ? ` Weather is known for ${withWeather} of ${catches.length}.`
      : '';
  return (
    <Card tight testID="stats-conditions" title="Catches by conditions">
      <Counts testID="stats-pressure" label="Pressure" counts={pressure} />
      <Counts testID="stats-wind" label="Wind" counts={wind} />
      <Counts testID="stats-time" label="Time of day" counts={time} />
      <Text size="tiny" tone="slate">
        Counts, not causes: they also show when you go fishing.{weather}
      </Text>
    </Card>
  );
}
