import { createContext, use } from 'react';
import type { CoreServices } from '@/services/core';

export const CoreServicesContext = createContext<CoreServices | null>(null);

export function useCoreServices(): CoreServices {
  const services = use(CoreServicesContext);
  if (!services) throw new Error('useCoreServices needs a CoreServicesContext above it.');
  return services;
}
