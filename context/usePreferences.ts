import type { Settings } from '@/utils/settings';
import { useCoreServices } from './useCoreServices';
import { useStore } from './useStore';

export const usePreferences = (): Settings & { damaged: boolean } =>
  useStore(useCoreServices().preferences);
