import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { navigationTheme } from '@/components/theme';
import { useCoreServices } from '@/context/useCoreServices';
import { useLockState } from '@/context/useLockState';
import { usePreferences } from '@/context/usePreferences';
import { ServicesContext } from '@/context/useServices';
import { useStore } from '@/context/useStore';
import { TargetSpecies } from '@/context/useTarget';
import LaunchFailure from './LaunchFailure';
import MainNavigator from './MainNavigator';
import OnboardingNavigator from './onboarding/OnboardingNavigator';
import Upgrade from './Upgrade';

/** A browser keeps page titles in its history, so a spot's name must never become one. */
const TITLE = { formatter: () => 'Fishing Assistant' };

export default function Gate(): ReactElement | null {
  const { services, upgrade, failure } = useStore(useCoreServices().startup);
  const { locked } = useLockState();
  const { onboarded } = usePreferences();
  const somethingToShow = !!services || !!upgrade || !!failure || locked;
  useEffect(() => {
    if (somethingToShow) SplashScreen.hide();
  }, [somethingToShow]);

  if (upgrade) return <Upgrade progress={upgrade} />;
  if (failure) return <LaunchFailure {...failure} />;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <TargetSpecies>
        <NavigationContainer theme={navigationTheme} documentTitle={TITLE}>
          {onboarded ? <MainNavigator /> : <OnboardingNavigator />}
        </NavigationContainer>
      </TargetSpecies>
    </ServicesContext>
  );
}
