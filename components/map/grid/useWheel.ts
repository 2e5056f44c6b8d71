import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Camera } from './useCamera';

/** Phones have no wheel. */
export function useWheel(_surface: RefObject<View | null>, _zoomAt: Camera['zoomAt']): void {}
