import type { Settings } from '@/services/preferences';
import { useCoreServices } from './useCoreServices';
import { useStore } from './useStore';

export const usePreferences = (): Settings & { damaged: boolean } =>
  useStore(useCoreServices().preferences);
