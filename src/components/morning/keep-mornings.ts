import { AppState } from 'react-native';

import type { TimedNotification } from '@/contract/notifications';
import { readDueCounts } from '@/db/repos/due';
import type { Services } from '@/hooks/use-services';
import { i18n } from '@/i18n';
import { dayOf } from '@/lib/days';
import { morningsAhead, type Morning } from '@/lib/mornings';
import { useMorning } from '@/stores/morning';

// Lets the screen read its own answer first.
const PAUSE_MS = 500;
// A payment from another phone can bring a deleted order back.
const TOPICS = ['order', 'orderStatus', 'payment'] as const;

const worded = ({ at, due, overdue }: Morning): TimedNotification => ({
  at,
  title: i18n.t('morning.due', { count: due }),
  body: overdue ? i18n.t('morning.overdue', { count: overdue }) : i18n.t('morning.tapToSee'),
});

/** A notification's words are fixed when it is scheduled, so every change schedules them anew. */
export function keepMorningsRight({ book, device: { notifications } }: Services): void {
  let scheduled: string | null = null;
  let lastRun = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function wanted(): Promise<TimedNotification[]> {
    const { on, hour } = useMorning.getState();
    if (!on || !(await notifications.areAllowed())) return [];
    const counts = await book.read((db) => readDueCounts(db, dayOf(Date.now())));
    return morningsAhead(counts, hour, Date.now()).map(worded);
  }

  async function schedule(): Promise<void> {
    const coming = await wanted();
    const plan = JSON.stringify(coming);
    if (plan === scheduled) return;
    // A run that fails halfway leaves nothing known.
    scheduled = null;
    await notifications.replaceAll(i18n.t('morning.title'), coming);
    scheduled = plan;
  }

  function now(): void {
    clearTimeout(timer);
    timer = undefined;
    lastRun = lastRun.then(schedule).catch(console.warn);
  }

  function soon(): void {
    // Timers stand still in the background, where a sync may yet finish.
    if (AppState.currentState === 'active') timer ??= setTimeout(now, PAUSE_MS);
    else now();
  }

  soon();
  book.onChange((topics) => TOPICS.some((topic) => topics.has(topic)) && soon());
  useMorning.subscribe(now);
  i18n.on('languageChanged', soon);
  AppState.addEventListener('change', now);
}
