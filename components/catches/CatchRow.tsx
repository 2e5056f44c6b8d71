import type { ReactElement } from 'react';
import { useFormats } from '@/context/useFormats';
import { useSpot } from '@/context/useSpot';
import type { Catch } from '@/utils/catches/catch';
import { sizeText } from '@/utils/catches/statistics';
import { speciesById } from '@/utils/content/species';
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
  const spot = useSpot(fish.spotId);
  const where = fish.spotId === null ? 'No spot' : (spot?.name ?? '…');
  return (
    <ListRow
      {...row}
      title={`${speciesById(fish.species).name}, ${sizeText(fish, units)}`}
      detail={`${momentText(fish.caughtAt, formats)} · ${where}`}
    />
  );
}
