import type { ReactElement } from 'react';
import { useCoreServices } from '@/context/useCoreServices';
import { DeleteButton } from '../DeleteButton';

export function EraseButton(): ReactElement {
  const { startup } = useCoreServices();
  return (
    <DeleteButton
      testID="erase-all"
      label="Erase all data"
      question="Erase everything?"
      consequence="Every spot, catch, photo, plan and setting on this device is deleted, with the key that opens them. This cannot be undone."
      onConfirm={() => startup.erase()}
    />
  );
}
