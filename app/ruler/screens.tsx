import { Stack } from '../stack';
import Recalibration from './Recalibration';
import Ruler from './Ruler';

/** The fish lies on the screen, and must not swipe it away. */
const FULL_SCREEN = { headerShown: false, gestureEnabled: false };

export type RulerRoutes = {
  Ruler: undefined;
  Calibration: undefined;
};

export const rulerScreens = (
  <>
    <Stack.Screen name="Ruler" getComponent={() => Ruler} options={FULL_SCREEN} />
    <Stack.Screen name="Calibration" getComponent={() => Recalibration} options={FULL_SCREEN} />
  </>
);
