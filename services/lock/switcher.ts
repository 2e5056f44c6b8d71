import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android blanks the app's card, and screenshots with it. iOS blurs the card. */
export function hideInSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return hidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}
