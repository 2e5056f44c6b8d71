import './global.css';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT } from '@/components/Icon';
import { LockCover } from '@/components/LockCover';
import { FONTS, palette } from '@/components/theme';
import { LauncherContext } from '@/context/launcher';
import { Launcher } from '@/services/launcher';
import Gate from './Gate';

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactElement {
  const [launcher] = useState(() => new Launcher());
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.body]: Nunito_500Medium,
    [FONTS.strong]: Nunito_800ExtraBold,
    ...ICON_FONT,
  });
  useEffect(() => {
    const stop = launcher.start();
    return () => void stop();
  }, [launcher]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.lagoon }}>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <StatusBar style="dark" />
          <LauncherContext value={launcher}>
            {(fontsLoaded || fontError) && (
              <LockCover>
                <Gate />
              </LockCover>
            )}
          </LauncherContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
