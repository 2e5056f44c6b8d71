import { Stack } from '../stack';
import Settings from './Settings';
import Backup from './Backup';

export type SettingsRoutes = { Settings: undefined; Backup: undefined };

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => Settings} />
    <Stack.Screen name="Backup" getComponent={() => Backup} options={{ title: 'Back up' }} />
  </>
);
