import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Apple's map needs no key. Google's crashes the app without one, so it must then never mount. */
export const hasMapProvider = (): boolean =>
  Platform.OS === 'ios' ||
  (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasGoogleMapsKey === true);
