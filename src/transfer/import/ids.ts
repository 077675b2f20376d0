import { v5 } from 'uuid';

import { LIMITS } from '@/contract/limits';

// An imported record's id is worked out from what the file says of it. Ids travel with sync and
// backups, so every phone knows what was imported, and two that import one file make one set.
// Changing anything here, or in what is passed in, makes old files look new.

const NAMESPACE = '6f0f3c0e-5b1d-4a57-9d0b-7c2a1e84b6d3';
const TAIL_DIGITS = 12;
const IDS_PER_ORDER = 1000;

export const importedId = (...facts: string[]): string => v5(JSON.stringify(facts), NAMESPACE);

function idAfter(id: string, steps: number): string {
  const tail = (parseInt(id.slice(-TAIL_DIGITS), 16) + steps) % 16 ** TAIL_DIGITS;
  return id.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, '0');
}

/** For orders that share their day, customer and first item. The first has rank 0. */
export const lookalikeId = (id: string, rank: number): string => idAfter(id, rank * IDS_PER_ORDER);

export const importedLineId = (orderId: string, index: number): string =>
  idAfter(orderId, 1 + index);

export const importedPaymentId = (orderId: string, index: number): string =>
  idAfter(orderId, 1 + LIMITS.linesPerOrder + index);
