import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { Strip } from '@/components/ui/chip';
import { useQuestion } from '@/components/ui/question';
import { Section } from '@/components/ui/section';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { RecentOrder } from '@/db/repos/suggestions';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { customerPart, isBlankDraft, type OrderDraft } from '@/lib/order-draft';
import { orderLabel } from '@/lib/order-number';

/** The shop's latest orders or, once a customer is picked, that customer's. */
export function RecentOrders({ onRepeat }: { onRepeat(orderId: string): void }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { surface } = useCardStyles();
  const { ask, dialog } = useQuestion();
  const { control, getValues } = useFormContext<OrderDraft>();
  const picked = useWatch({ control, name: 'picked' });
  const orders = useLive(queries.suggestedRepeats, picked?.id).data;

  async function repeat(order: RecentOrder): Promise<void> {
    const nothingTyped = isBlankDraft({ ...getValues(), ...(picked && customerPart(null)) });
    const question = {
      title: t('editor.replaceTitle'),
      body: t('editor.replaceBody', { number: orderLabel(order) }),
      yes: t('orders.repeat'),
    };
    if (nothingTyped || (await ask(question))) onRepeat(order.id);
  }

  if (!orders?.length) return null;
  return (
    <Section title={t('editor.repeatRecent')}>
      <Strip>
        {orders.map((order) => (
          <Tappable
            key={order.id}
            onPress={() => void repeat(order)}
            style={[surface, styles.card]}
          >
            <Text variant="label" numberOfLines={1}>
              {order.customerName ?? t('orders.unknownCustomer')}
            </Text>
            <Text variant="caption" ink="muted" numberOfLines={2}>
              {order.lines
                .map(({ qty, name }) => `${format.quantity(qty)}\u00a0×\u00a0${name}`)
                .join(', ')}
            </Text>
          </Tappable>
        ))}
      </Strip>
      {dialog}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: 164, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, boxShadow: 'none' },
});
