import type { ReactElement } from 'react';
import { Calibrator } from '@/components/ruler/Calibrator';
import { useCoreServices } from '@/context/useCoreServices';

export default function FirstCalibration(): ReactElement {
  const { preferences } = useCoreServices();
  return (
    <Calibrator
      onSave={(pxPerMm) =>
        preferences.change({ pxPerMm }).then(() => preferences.finishOnboarding())
      }
      leave={{
        label: 'Skip',
        testID: 'onboarding-skip-ruler',
        action: () => preferences.finishOnboarding(),
      }}
    />
  );
}
