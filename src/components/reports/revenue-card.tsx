import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Comparison, Report } from '@/db/repos/reports';
import { useShop } from '@/hooks/use-shop';
import { percentChange } from '@/lib/comparison';

import { openPayments } from './links';
import { TrendChart } from './trend-chart';

export function RevenueCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { range, revenue, comparison, trend } = report;
  return (
    <Card>
      <Tappable onPress={() => openPayments(range)}>
        <Text variant="label" ink="neutral">
          {t('dashboard.revenue')}
        </Text>
        <View style={[layout.flow, layout.apart]}>
          <View style={layout.line}>
            <Money amount={revenue.amount} variant="figure" />
            <Icon glyph="chevron-forward" size={18} />
          </View>
          {comparison && <ChangeBadge {...comparison} />}
        </View>
        {comparison && (
          <Text variant="caption" ink="muted">
            {t('reports.comparedWith', {
              amount: format.money(comparison.before),
              days: format.briefRange(comparison.range),
            })}
          </Text>
        )}
      </Tappable>
      <Divider />
      <TrendChart trend={trend} />
    </Card>
  );
}

function ChangeBadge({ before, now }: Comparison): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  // Up from nothing would only repeat the figure.
  if (before === 0) return null;
  if (now === before) return <Badge tone="neutral" label={t('reports.level')} />;
  const percent = percentChange(before, now);
  const change = percent ? `${format.count(percent)}%` : format.money(Math.abs(now - before));
  return now > before ? (
    <Badge tone="green" label={t('reports.up', { change })} />
  ) : (
    <Badge tone="red" label={t('reports.down', { change })} />
  );
}
