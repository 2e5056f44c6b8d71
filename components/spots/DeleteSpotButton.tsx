import { useState, type ReactElement } from 'react';
import type { Spot } from '@/utils/spots/spot';
import { Button } from '../Button';
import { DeleteSpotsQuestion } from './DeleteSpotsQuestion';

type Props = { spot: Spot; testID: string; className?: string; onDeleted?: () => void };

export function DeleteSpotButton({ spot, onDeleted, ...button }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} kind="remove" label="Delete" onPress={() => setAsking(true)} />
      {asking && (
        <DeleteSpotsQuestion doomed={[spot]} onDeleted={onDeleted} onNo={() => setAsking(false)} />
      )}
    </>
  );
}
