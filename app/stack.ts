import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainRoutes } from './routes';

/**
 * Each flow's `screens.tsx` adds to it.
 * With Metro's inline requires, `getComponent` leaves a screen's code unread until it is opened.
 */
export const Stack = createNativeStackNavigator<MainRoutes>();

export const formTitle = (params: { id?: string }, noun: string): { title: string } => ({
  title: `${params.id ? 'Edit' : 'New'} ${noun}`,
});
