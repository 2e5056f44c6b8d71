import type { ReactElement } from 'react';
import { Calibrator } from '@/components/ruler/Calibrator';
import type { ScreenProps } from '../routes';

export default function Recalibration({ navigation }: ScreenProps<'Calibration'>): ReactElement {
  const back = async (): Promise<void> => navigation.goBack();
  return (
    <Calibrator
      onSaved={back}
      leave={{ label: 'Cancel', testID: 'calibration-cancel', action: back }}
    />
  );
}
