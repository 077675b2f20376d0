import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureList } from '@/components/figures/figure-list';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { queries } from '@/hooks/queries';
import { useLivePages } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { grainFor } from '@/lib/revenue-trend';

import { openPayments } from './links';
import { pointName } from './point-names';

/** The chart's points in words. */
export function TrendScreen(): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const span = useLinkedRange();
  const grain = grainFor(span);
  return (
    <FigureList
      title={t(`reports.${grain}Trend`)}
      range={span}
      answer={useLivePages(queries.trendPoints, span)}
      renderRow={(point) => (
        <Row
          title={pointName(format, grain, point)}
          figure={<Money amount={point.amount} ink={point.amount ? 'text' : 'muted'} />}
          onPress={() => openPayments(point)}
        />
      )}
    />
  );
}
