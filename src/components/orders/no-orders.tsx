import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

export function NoOrders(): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  return (
    <BlankState
      glyph="receipt-outline"
      title={t('orders.empty')}
      body={t('orders.emptyBody')}
      action={{ label: t('orders.create'), glyph: 'add', onPress: openNewOrder }}
    />
  );
}
