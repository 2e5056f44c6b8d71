import { Stack } from '../stack';
import Settings from './Settings';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => Settings} />
  </>
);
