import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SquareButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';
import { useShop } from '@/hooks/use-shop';
import type { Trend, TrendPoint } from '@/lib/revenue-trend';

import { LinePlot } from './line-plot';
import { openFullList, openPayments } from './links';
import { axisNames, pointName } from './point-names';

/** Revenue over time, with the value of the touched point, or else of the latest. */
export function TrendChart({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const styles = useStyles();
  const { span, grain, points } = trend;
  const days = format.briefRange(span);
  const [touched, setTouched] = useState<{ days: string; index: number }>();
  const marked = touched?.days === days ? touched.index : points.length - 1;
  const point = points[marked];

  if (!point || points.every(({ amount }) => amount === 0)) {
    return <Text ink="muted">{t('reports.noRevenue')}</Text>;
  }

  const title = t(`reports.${grain}Trend`);
  const inWords = (one: TrendPoint): string =>
    `${format.money(one.amount)}, ${pointName(format, grain, one)}`;
  const description = t('reports.chartInWords', {
    title,
    days,
    highest: inWords(points.reduce((a, b) => (b.amount > a.amount ? b : a))),
    lowest: inWords(points.reduce((a, b) => (b.amount < a.amount ? b : a))),
  });

  return (
    <View style={layout.closeStack}>
      {/* Above the line, where the hand that touches it does not hide the answer. */}
      <View style={layout.line}>
        <Tappable onPress={() => openPayments(point)} style={[layout.line, styles.reading]}>
          <View style={layout.fill}>
            <Text variant="caption" ink="neutral">
              {pointName(format, grain, point)}
            </Text>
            <Money amount={point.amount} />
          </View>
          <Icon glyph="chevron-forward" size={16} />
        </Tappable>
        <SquareButton
          label={t('reports.asList')}
          glyph="list"
          tone="brand"
          onPress={() => openFullList('trend', span)}
        />
      </View>
      <Text variant="tab" ink="muted">{`${title} (${format.symbol})`}</Text>
      <LinePlot
        description={description}
        points={points}
        names={axisNames(format, trend)}
        marked={marked}
        onMark={(index) => setTouched({ days, index })}
      />
    </View>
  );
}

const useStyles = themed((scheme) => ({
  reading: {
    flex: 1,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: CORNER.control,
    backgroundColor: scheme.inset,
  },
}));
