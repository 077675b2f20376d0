import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BehindProgress } from '@/components/ui/progress-screen';
import { useShop } from '@/hooks/use-shop';
import { useConnection } from '@/stores/connection';
import type { SyncActivity } from '@/sync/run';

const RECEIVING_SHARE = 0.4;
// The server does not say how much is to come, so the bar slows as it nears the end of its part.
const ROWS_TO_HALFWAY = 15_000;

function shareOf(activity: SyncActivity | null, isNewPhone: boolean): number | null {
  const received = isNewPhone ? RECEIVING_SHARE : 0;
  if (activity?.step === 'applying') return received + (1 - received) * activity.share;
  if (!isNewPhone || activity?.step !== 'receiving') return null;
  return (received * activity.rows) / (activity.rows + ROWS_TO_HALFWAY);
}

/** Holds the app while a whole shop arrives. An everyday sync shows nothing here. */
export function SyncHold({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isNewPhone = useShop().profile === null;
  const share = useConnection(({ activity }) => shareOf(activity, isNewPhone));
  const progress = share === null ? null : { title: t('sync.bringingShop'), share };
  return <BehindProgress progress={progress}>{children}</BehindProgress>;
}
