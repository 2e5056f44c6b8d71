import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android blanks the app's card, and screenshots with it. iOS blurs the card. */
export async function hideInSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // The library skips a second request, but Android's flag dies with the window, which a change of
  // font size, density or language replaces.
  await ScreenCapture.allowScreenCaptureAsync();
  if (hidden) await ScreenCapture.preventScreenCaptureAsync();
}
