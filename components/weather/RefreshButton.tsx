import type { ReactElement } from 'react';
import { useForecast, useLogbook } from '@/context/logbook';
import { Button } from '../Button';

export function RefreshButton({ testID }: { testID?: string }): ReactElement {
  const { refresh } = useLogbook();
  const { refreshing } = useForecast();
  return (
    <Button
      testID={testID}
      iconOnly
      icon="refresh"
      label="Refresh"
      busy={refreshing}
      onPress={() => void refresh()}
    />
  );
}
