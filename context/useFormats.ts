import type { Formats } from '@/utils/formats';
import { useCoreServices } from './useCoreServices';
import { usePreferences } from './usePreferences';
import { useStore } from './useStore';

/** How this user reads times and measures. */
export function useFormats(): Formats {
  const { units } = usePreferences();
  const { region, hour12, weekStartsOn } = useStore(useCoreServices().locale);
  return { units, inHg: units === 'imperial' && region === 'US', hour12, weekStartsOn };
}
