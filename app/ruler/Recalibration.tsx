import type { ReactElement } from 'react';
import { Calibrator } from '@/components/ruler/Calibrator';
import { useCoreServices } from '@/context/useCoreServices';
import type { ScreenProps } from '../routes';

export default function Recalibration({ navigation }: ScreenProps<'Calibration'>): ReactElement {
  const { preferences } = useCoreServices();
  const back = async (): Promise<void> => navigation.goBack();
  return (
    <Calibrator
      onSave={(pxPerMm) => preferences.change({ pxPerMm }).then(back)}
      leave={{ label: 'Cancel', testID: 'calibration-cancel', action: back }}
    />
  );
}
