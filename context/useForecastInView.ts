import { useFocusEffect } from '@react-navigation/native';
import { useServices } from './useServices';

/** Lets the app ask for the forecast's weather, if that is due, while this screen is in view. */
export const useForecastInView = (): void => useFocusEffect(useServices().forecaster.view);
