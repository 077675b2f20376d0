import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandPanel } from '@/components/ui/brand-panel';
import type { Action } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { CORNER, HERO, SPACE } from '@/constants/theme';
import type { PeriodFigures } from '@/db/repos/dashboard';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import type { DayRange } from '@/lib/periods';

interface Props {
  range: DayRange;
  periodName: string;
  figures: PeriodFigures;
  outstanding: number;
}

export function TakingsHero({ range, periodName, figures, outstanding }: Props): ReactNode {
  const { t } = useTranslation();
  const { profile } = useShop();
  const { openWhoOwes } = useScreenNavigation();
  const params = { ...range };
  return (
    <BrandPanel>
      <Text role="heading" variant="heading" ink="onHero" numberOfLines={2}>
        {profile?.name ?? ''}
      </Text>
      <Tappable onPress={() => router.navigate({ pathname: '/figures/revenue', params })}>
        <Text variant="caption" ink="onHero">{`${t('dashboard.revenue')} · ${periodName}`}</Text>
        <View style={layout.line}>
          <Money amount={figures.revenue} variant="figure" ink="onHero" />
          <Icon glyph="chevron-forward" ink="onHero" size={18} />
        </View>
      </Tappable>
      <View style={[layout.flow, styles.tiles]}>
        <Tile
          label={t('dashboard.orderValue')}
          amount={figures.orderValue}
          onPress={() => router.navigate({ pathname: '/figures/orders', params })}
        />
        <Tile label={t('dashboard.outstanding')} amount={outstanding} onPress={openWhoOwes} />
      </View>
    </BrandPanel>
  );
}

function Tile({ label, amount, onPress }: Action & { amount: number }): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Text variant="caption" ink="onHero">
        {label}
      </Text>
      <Money amount={amount} variant="heading" ink="onHero" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    padding: SPACE.md,
    borderRadius: CORNER.card,
    backgroundColor: HERO.tile,
  },
});
