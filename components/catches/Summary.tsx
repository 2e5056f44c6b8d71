import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/context/usePreferences';
import { rankBaits } from '@/utils/catches/baits';
import type { Catch } from '@/utils/catches/catch';
import { tallySpecies, tallyMonths } from '@/utils/catches/statistics';
import { bestBaitText, catchName, recordText } from '@/utils/catches/words';
import { Card } from '../Card';
import { Later } from '../Later';
import { Text } from '../Text';
import { useLater } from '../useLater';
import { ConditionCounts } from './ConditionCounts';
import { MonthChart } from './MonthChart';

// Each card is a component, so that the compiler counts again only when its catches change.
type Props = { catches: Catch[] };

/** More than fill the first screen. */
const FIRST_SPECIES = 9;

function Species({ catches }: Props): ReactElement {
  const { units } = usePreferences();
  const tallies = tallySpecies(catches);
  const shown = useLater() ? tallies : tallies.slice(0, FIRST_SPECIES);
  return (
    <Card tight title="By species">
      {shown.map((tally) => (
        <View key={tally.kind} testID={`stats-species-${tally.longest.species}`}>
          <Text strong>
            {catchName(tally.longest)} × {tally.count}{' '}
          </Text>
          <Text size="small">{recordText(tally, units)}</Text>
        </View>
      ))}
    </Card>
  );
}

function Patterns({ catches }: Props): ReactElement {
  const bait = bestBaitText(rankBaits(catches));
  return (
    <>
      <MonthChart years={tallyMonths(catches)} />
      <Card tight title="Best bait">
        <Text testID="stats-bait" strong={!!bait}>
          {bait ?? 'Note the bait with each catch to find out.'}
        </Text>
      </Card>
      <ConditionCounts catches={catches} />
    </>
  );
}

/** Figures for one or more catches, newest first. All but the first card follow a moment later. */
export function Summary({ catches }: Props): ReactElement {
  const later = useDeferredValue(catches);
  return (
    <>
      <Species catches={catches} />
      <Later>
        <Patterns catches={later} />
      </Later>
    </>
  );
}
