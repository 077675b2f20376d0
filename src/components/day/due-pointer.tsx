import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { addDays } from '@/lib/days';
import type { DueCounts } from '@/lib/due';

/** The Dashboard's way in to Due. */
export function DuePointer(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { openDue } = useScreenNavigation();
  const counts = useLive(queries.dueCounts, today).data;

  const phrase = (when: 'overdue' | 'today' | 'tomorrow' | 'later', count = 0): string =>
    count ? t(`day.${when}Count`, { number: format.count(count) }) : '';

  function summaryOf({ overdue, byDay }: DueCounts): string {
    const soon = [
      phrase('overdue', overdue),
      phrase('today', byDay[today]),
      phrase('tomorrow', byDay[addDays(today, 1)]),
    ];
    const all = Object.values(byDay).reduce((sum, count) => sum + count, 0);
    return soon.filter(Boolean).join(' · ') || phrase('later', all) || t('day.nothingDue');
  }

  return (
    <RowCard>
      <LinkRow
        glyph="calendar"
        tone={counts?.overdue ? 'red' : 'brand'}
        title={t('day.due')}
        caption={counts && summaryOf(counts)}
        onPress={() => openDue(today)}
      />
    </RowCard>
  );
}
