import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { FigureCard } from '@/components/ui/figure-card';
import { PagedList } from '@/components/ui/paged-list';
import { Header, Screen, type HeaderProps } from '@/components/ui/screen';
import type { Tone } from '@/constants/theme';
import type { PagedAnswer } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import type { DayRange } from '@/lib/periods';

interface Props<T> {
  title: string;
  range?: DayRange;
  figure?: { label: string; amount: number; tone: Tone };
  action?: HeaderProps['action'];
  answer: PagedAnswer<T>;
  renderRow(row: T): ReactNode;
  whenEmpty?: ReactElement;
}

/** A figure, and under it the records that add up to it. */
export function FigureList<T extends { id: string }>({
  title,
  range,
  figure,
  action,
  whenEmpty,
  ...list
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  return (
    <Screen>
      <Header title={title} subtitle={range && format.range(range)} action={action} />
      <PagedList
        {...list}
        lead={figure && <FigureCard {...figure} />}
        whenEmpty={
          whenEmpty ?? (
            <BlankState
              glyph="calendar-outline"
              title={t('dashboard.nothingInPeriod')}
              body={t('dashboard.nothingInPeriodBody')}
            />
          )
        }
      />
    </Screen>
  );
}
