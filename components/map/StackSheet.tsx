import type { ReactElement } from 'react';
import type { Spot } from '@/utils/spots/spot';
import { Sheet } from '../Sheet';
import { SpotRow } from '../spots/SpotRow';
import { Text } from '../Text';

type Props = { spots: Spot[]; onChoose: (spot: Spot) => void; onClose: () => void };

const MOST_LISTED = 50;

/** A choice between spots that lie at one point. */
export function StackSheet({ spots, onChoose, onClose }: Props): ReactElement {
  return (
    <Sheet testID="spot-stack" title={`${spots.length} spots here`} onClose={onClose}>
      {spots.slice(0, MOST_LISTED).map((spot) => (
        <SpotRow key={spot.id} testID="spot-choice" spot={spot} from={null} onPress={onChoose} />
      ))}
      {spots.length > MOST_LISTED && <Text size="small">Search the list for the others.</Text>}
    </Sheet>
  );
}
