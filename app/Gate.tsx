import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { navigationTheme } from '@/components/theme';
import { useLauncher, useLockState, usePreferences, useStore } from '@/context/launcher';
import { LogbookContext } from '@/context/logbook';
import { TargetSpecies } from '@/context/targetSpecies';
import LaunchFailure from './LaunchFailure';
import MainNavigator from './MainNavigator';
import OnboardingNavigator from './onboarding/OnboardingNavigator';

/** A browser keeps page titles in its history, so a spot's name must never become one. */
const TITLE = { formatter: () => 'Fishing Assistant' };

export default function Gate(): ReactElement | null {
  const { logbook, failure } = useStore(useLauncher());
  const { locked } = useLockState();
  const { onboarded } = usePreferences();
  const somethingToShow = !!logbook || !!failure || locked;
  useEffect(() => {
    if (somethingToShow) SplashScreen.hide();
  }, [somethingToShow]);

  if (failure) return <LaunchFailure {...failure} />;
  if (!logbook) return null;
  return (
    <LogbookContext value={logbook}>
      <TargetSpecies>
        <NavigationContainer theme={navigationTheme} documentTitle={TITLE}>
          {onboarded ? <MainNavigator /> : <OnboardingNavigator />}
        </NavigationContainer>
      </TargetSpecies>
    </LogbookContext>
  );
}
