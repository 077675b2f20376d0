import { STATUS_STEPS, type Day, type Stage, type Status } from '@/contract/records';

import type { Flaw } from './order-rules';

interface Progress {
  status: Stage;
  dueDate: Day | null;
}

export function isOpen(status: Stage): boolean {
  return status === 'New' || status === 'Processing';
}

export function nextStatus(status: Stage): Exclude<Status, 'New'> | undefined {
  const [, ...later] = STATUS_STEPS;
  return status === 'Cancelled' ? undefined : later[STATUS_STEPS.indexOf(status)];
}

export function isOneStep(from: Status, to: Status): boolean {
  return Math.abs(STATUS_STEPS.indexOf(from) - STATUS_STEPS.indexOf(to)) === 1;
}

export function isOverdue({ status, dueDate }: Progress, today: Day): boolean {
  return isOpen(status) && dueDate !== null && dueDate < today;
}

/** The `attentionKey` of every open order that is due on a day, and of no other order. */
export const dueKey = (day: Day): string => `1 ${day}`;

/**
 * Where an order sorts in Needs attention, or null if it needs none. Open orders lead by due date,
 * which puts the overdue first on any day, so the key can be stored and indexed.
 */
export function attentionKey(
  order: Progress & { balance: number; flaw: Flaw | null },
): string | null {
  const open = isOpen(order.status);
  if (open && order.dueDate) return dueKey(order.dueDate);
  if (order.flaw) return '2';
  if (open) return '3';
  return order.balance > 0 ? '4' : null;
}
