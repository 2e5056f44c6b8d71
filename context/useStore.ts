import { useSyncExternalStore } from 'react';
import type { Readable } from '@/services/store';

export const useStore = <State>(store: Readable<State>): State =>
  useSyncExternalStore(store.subscribe, store.get);
