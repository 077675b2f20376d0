import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/use-shop';
import type { OrderDraft } from '@/lib/order-draft';
import { draftTotals, type DraftTotals } from '@/lib/order-entry';

export function useDraftTotals(): DraftTotals {
  const { currency } = useShop().format;
  return useWatch({ compute: (draft: OrderDraft) => draftTotals(draft, currency) });
}

export function RunningTotal(): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { total, advance } = useDraftTotals();
  return (
    <View role="summary" aria-label={t('money.total')} style={styles.total}>
      <Text variant="caption" ink="neutral">
        {t('money.total')}
      </Text>
      <Money amount={total} variant="headline" />
      {advance > 0 && advance <= total && (
        <Text variant="label" ink="amber">
          {t('money.balanceOf', { amount: format.money(total - advance) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: 150 } });
