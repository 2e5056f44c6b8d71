import { Stack } from '../stack';
import Backup from './Backup';
import Settings from './Settings';

export type SettingsRoutes = { Settings: undefined; Backup: undefined };

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => Settings} />
    <Stack.Screen name="Backup" getComponent={() => Backup} options={{ title: 'Back up' }} />
  </>
);
