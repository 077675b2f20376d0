import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOK } from '@/components/orders/order-look';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { STATUS_STEPS, type Status } from '@/contract/records';
import { useShop } from '@/hooks/use-shop';
import type { DayRange } from '@/lib/periods';

interface Props {
  range: DayRange;
  counts: Record<Status, number>;
}

export function StatusCounts({ range, counts }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { surface } = useCardStyles();
  return (
    <View style={layout.flow}>
      {STATUS_STEPS.map((status) => (
        <Tappable
          key={status}
          aria-label={`${t(`status.${status}`)}: ${format.count(counts[status])}`}
          onPress={() =>
            router.navigate({ pathname: '/figures/orders', params: { ...range, status } })
          }
          style={[surface, styles.tile]}
        >
          <Text variant="label" ink={STATUS_LOOK[status].tone}>
            {t(`status.${status}`)}
          </Text>
          <View style={[layout.line, layout.apart]}>
            <Text variant="headline">{format.count(counts[status])}</Text>
            <Icon glyph={STATUS_LOOK[status].glyph} ink={STATUS_LOOK[status].tone} size={18} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'column-reverse', minWidth: '30%', padding: SPACE.md },
});
