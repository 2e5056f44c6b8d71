import type { ReactElement } from 'react';
import { usePreferences } from '@/context/launcher';
import { useSpot } from '@/context/useSpot';
import type { Catch } from '@/utils/records';
import { speciesById } from '@/utils/species';
import { sizeText } from '@/utils/statistics';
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
  const { units } = usePreferences();
  const spot = useSpot(fish.spotId);
  const where = fish.spotId === null ? 'No spot' : (spot?.name ?? '…');
  return (
    <ListRow
      {...row}
      title={`${speciesById(fish.species).name}, ${sizeText(fish, units)}`}
      detail={`${momentText(fish.caughtAt)} · ${where}`}
    />
  );
}
