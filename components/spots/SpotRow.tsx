import type { ReactElement } from 'react';
import { usePreferences } from '@/context/launcher';
import { distanceM, type Point } from '@/utils/geography';
import type { Spot } from '@/utils/records';
import { spotSummary } from '@/utils/spotList';
import { distanceText } from '@/utils/units';
import { ListRow } from '../ListRow';

type Props = { spot: Spot; from: Point | null; testID: string; onPress: (spot: Spot) => void };

export function SpotRow({ spot, from, testID, onPress }: Props): ReactElement {
  const { units } = usePreferences();
  return (
    <ListRow
      testID={testID}
      title={spot.name}
      detail={spotSummary(spot, units)}
      aside={from && distanceText(distanceM(from, spot), units)}
      onPress={() => onPress(spot)}
    />
  );
}
