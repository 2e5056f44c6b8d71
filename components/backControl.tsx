import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The system's own. Its long-press menu is off, since it would bypass a form's question. */
export const backControl = (_goBack: () => void): NativeStackNavigationOptions => ({
  headerBackButtonDisplayMode: 'minimal',
  headerBackButtonMenuEnabled: false,
});
