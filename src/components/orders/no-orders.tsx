import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';

export const openNewOrder = (): void => router.navigate('/orders/new');

export function NoOrders(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      glyph="receipt-outline"
      title={t('orders.empty')}
      body={t('orders.emptyBody')}
      action={{ label: t('orders.create'), glyph: 'add', onPress: openNewOrder }}
    />
  );
}
