import type { ReactElement } from 'react';
import { Calibrator } from '@/components/ruler/Calibrator';
import { useLauncher } from '@/context/launcher';

export default function FirstCalibration(): ReactElement {
  const { preferences } = useLauncher();
  return (
    <Calibrator
      onSave={(pxPerMm) => preferences.change({ pxPerMm, onboarded: true })}
      leave={{
        label: 'Skip',
        testID: 'onboarding-skip-ruler',
        action: () => preferences.change({ onboarded: true }),
      }}
    />
  );
}
