import type { Forecast } from '@/services/weather/forecaster';
import { useServices } from './useServices';
import { useStore } from './useStore';

export const useForecast = (): Forecast => useStore(useServices().forecaster);
