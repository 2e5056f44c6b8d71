import { useState, type ReactElement } from 'react';
import { useLoaded } from '@/context/useLoaded';
import { useServices } from '@/context/useServices';
import type { Spot } from '@/utils/spots/spot';
import { counted } from '@/utils/text';
import { Button } from '../Button';
import { Confirm } from '../Confirm';

type Props = { spot: Spot; testID: string; className?: string; onDeleted?: () => void };

function Question({
  spot,
  onDeleted,
  onNo,
}: Pick<Props, 'spot' | 'onDeleted'> & { onNo: () => void }): ReactElement | null {
  const { spots, undo } = useServices();
  const links = useLoaded(spot.id, () => spots.countLinks([spot.id]));
  if (links === undefined) return null;
  const linked = links
    ? counted(links.catches, 'catch', 'catches') +
      (links.plans > 0 ? ` and ${counted(links.plans, 'plan')}` : '')
    : 'Its catches and plans';
  const effect =
    links && links.catches + links.plans === 0
      ? 'No catches are linked to it.'
      : `${linked} will stay, but lose this spot.`;
  async function remove(): Promise<void> {
    const removed = await spots.remove([spot.id]);
    undo.offer({ text: `Deleted “${spot.name}”`, takeBack: () => spots.restore(removed) });
    onDeleted?.();
  }
  return (
    <Confirm
      title={`Delete “${spot.name}”?`}
      text={`${effect} You can undo this for 10 seconds.`}
      yes="Delete spot"
      onYes={remove}
      onNo={onNo}
    />
  );
}

export function DeleteSpotButton({ spot, onDeleted, ...button }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} kind="remove" label="Delete" onPress={() => setAsking(true)} />
      {asking && <Question spot={spot} onDeleted={onDeleted} onNo={() => setAsking(false)} />}
    </>
  );
}
