import { createContext, use, type ComponentType } from 'react';

import type { Device } from '@/contract/device';
import type { Book } from '@/db/book';

/** A screen that an entry point adds to More. */
export interface ExtraScreen {
  name: string;
  title: string;
  Screen: ComponentType;
}

/** What an entry point hands in. */
export interface Wiring {
  device: Device;
  extraScreens?: ExtraScreen[];
}

export interface Services extends Wiring {
  book: Book;
}

export const WiringContext = createContext<Wiring | null>(null);
export const ServicesContext = createContext<Services | null>(null);

/** Available from the first frame, before the database is open. */
export function useWiring(): Wiring {
  const wiring = use(WiringContext);
  if (!wiring) throw new Error('The app was rendered without an entry point');
  return wiring;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('A screen was rendered before start-up finished');
  return services;
}
