import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { notingOutings } from '@/components/lock/outings';
import { keepMorningsRight } from '@/components/morning/keep-mornings';
import { FONT_FILES } from '@/constants/font-files';
import type { Device } from '@/contract/device';
import { openBook, type Book } from '@/db/book';
import { queries } from '@/hooks/queries';
import { optionsFor, queryClientFor } from '@/hooks/query-client';
import { createScreenPrefetcher } from '@/hooks/screen-prefetcher';
import type { Services, Wiring } from '@/hooks/use-services';
import { dayOf } from '@/lib/days';
import { useConnection } from '@/stores/connection';
import { notePlan, useKnownPlans } from '@/stores/entitlement';
import { useLockSetting } from '@/stores/lock';
import { useMorning } from '@/stores/morning';
import { usePreferences } from '@/stores/preferences';
import { useUnfinishedOrder } from '@/stores/unfinished-order';
import { createCloud, type Cloud } from '@/sync/cloud';

import { keepInTouch } from './keep-in-touch';

const DEVICE_ID_KEY = 'kadebook.device-id';

async function deviceIdOf({ secrets, newId }: Device): Promise<string> {
  const known = await secrets.get(DEVICE_ID_KEY);
  if (known) return known;
  const id = newId();
  await secrets.set(DEVICE_ID_KEY, id);
  return id;
}

async function openShopBook(device: Device): Promise<Book> {
  const [connection, deviceId] = await Promise.all([
    device.openDatabase(),
    // A broken keystore must not lock the owner out, and a fresh id is always safe.
    deviceIdOf(device).catch(() => device.newId()),
  ]);
  return openBook(connection, { deviceId, now: () => Date.now(), newId: device.newId });
}

function cloudFor({ backend, device }: Wiring, book: Book): Cloud | undefined {
  if (!backend) return undefined;
  return createCloud({
    book,
    backend,
    secrets: device.secrets,
    now: () => Date.now(),
    onAccount: (account) => notePlan('account', account),
    onActivity: (activity) => useConnection.setState({ activity }),
  });
}

export interface Launched {
  services: Services;
  client: QueryClient;
}

/** Everything that the first screen needs, fetched side by side. */
async function prepare(wiring: Wiring): Promise<Launched> {
  const [book] = await Promise.all([
    openShopBook(wiring.device),
    // The system's fonts will do if ours fail.
    loadAsync({ ...FONT_FILES, ...Ionicons.font }).catch(console.warn),
    ...[usePreferences, useKnownPlans, useUnfinishedOrder, useLockSetting, useMorning].map(
      (store) => store.persist.rehydrate(),
    ),
  ]);
  const client = queryClientFor(book);
  const prefetcher = createScreenPrefetcher(book, client);
  const profile = await client.fetchQuery(optionsFor(book, queries.profile));
  if (profile) await prefetcher.prefetchDashboard(dayOf(Date.now()));
  const device = notingOutings(wiring.device);
  const services = { ...wiring, device, book, prefetcher, cloud: cloudFor(wiring, book) };
  keepInTouch(services);
  keepMorningsRight(services);
  return { services, client };
}

const launches = new WeakMap<Wiring, Promise<Launched>>();

/**
 * Succeeds at most once. The app's root mounts again after a crash, and when Android rebuilds the
 * activity, and two books on one connection would not take turns.
 */
export function launch(wiring: Wiring): Promise<Launched> {
  const launching = launches.get(wiring) ?? prepare(wiring);
  launches.set(wiring, launching);
  launching.catch(() => launches.delete(wiring));
  return launching;
}
