import type { ReactElement } from 'react';
import { useForecast } from '@/context/useForecast';
import { useServices } from '@/context/useServices';
import { Button } from '../Button';

export function RefreshButton({ testID }: { testID?: string }): ReactElement {
  const { refresh } = useServices();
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
