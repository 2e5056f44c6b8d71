import type { ReactElement } from 'react';
import { useFormats } from '@/context/useFormats';
import { useSpot } from '@/context/useSpot';
import { useSpots } from '@/context/useSpots';
import type { Catch } from '@/utils/catches/catch';
import { catchName, sizeText } from '@/utils/catches/words';
import { momentText } from '@/utils/time';
import { ListRow } from '../ListRow';

export function CatchRow({
  fish,
  ...row
}: {
  fish: Catch;
  testID: string;
  onPress: () => void;
}): ReactElement {
  const formats = useFormats();
  const { units } = formats;
  const spots = useSpots();
  const spot = useSpot(fish.spotId);
  const where = spot?.name ?? (fish.spotId === null || spots.loaded ? 'No spot' : '…');
  return (
    <ListRow
      {...row}
      title={`${catchName(fish)}, ${sizeText(fish, units)}`}
      detail={`${momentText(fish.caughtAt, formats)} · ${where}`}
    />
  );
}
