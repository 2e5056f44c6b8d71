import type { LockState } from '@/services/lock/lock';
import { useCoreServices } from './useCoreServices';
import { useStore } from './useStore';

export const useLockState = (): LockState => useStore(useCoreServices().lock);
