import { Stack } from '../stack';
import Guide from './Guide';
import Guides from './Guides';

export type GuideRoutes = {
  Guides: undefined;
  Guide: { id: string };
};

export const guideScreens = (
  <>
    <Stack.Screen name="Guides" getComponent={() => Guides} />
    <Stack.Screen name="Guide" getComponent={() => Guide} />
  </>
);
