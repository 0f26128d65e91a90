import { createContext, use } from 'react';

import type { Services } from '@/services/types';
import type { DocumentStore } from '@/storage/document-store';

export interface AppServices extends Services {
  store: DocumentStore;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
