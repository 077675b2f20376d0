import { createContext, use, type ComponentType } from 'react';

import type { Backend } from '@/contract/backend';
import type { Device } from '@/contract/device';
import type { Purchases } from '@/contract/purchases';
import type { Book } from '@/db/book';
import type { Cloud } from '@/sync/cloud';

import type { ScreenPrefetcher } from './screen-prefetcher';

/** A screen that an entry point adds to More. */
export interface ExtraScreen {
  name: string;
  title: string;
  Screen: ComponentType;
}

/** What an entry point hands in. */
export interface Wiring {
  device: Device;
  backend?: Backend;
  purchases?: Purchases;
  /** Whom owners ask for a plan while there is no store: an email address or a phone number. */
  supportContact?: string;
  extraScreens?: ExtraScreen[];
}

export interface Services extends Wiring {
  book: Book;
  prefetcher: ScreenPrefetcher;
  /** Missing in a build that has no server. */
  cloud?: Cloud;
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

/** For the parts that are shown only in a build with a server. */
export function useCloud(): Cloud {
  const { cloud } = useServices();
  if (!cloud) throw new Error('This build has no server');
  return cloud;
}
