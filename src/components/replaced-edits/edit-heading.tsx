import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, Row } from '@/components/ui/row';
import type { ReplacedEdit } from '@/db/repos/replaced-edits';
import { useShop } from '@/hooks/use-shop';
import { orderLabel } from '@/lib/order-number';

export const RECORD_LOOKS = {
  profile: { glyph: 'storefront', tone: 'brand', name: 'profile.title' },
  customer: { glyph: 'person', tone: 'blue', name: 'editor.customer' },
  item: { glyph: 'pricetag', tone: 'violet', name: 'editor.item' },
  order: { glyph: 'receipt', tone: 'blue', name: 'editor.details' },
  orderStatus: { glyph: 'receipt', tone: 'blue', name: 'status.label' },
  orderLine: { glyph: 'receipt', tone: 'blue', name: 'editor.item' },
  payment: { glyph: 'cash', tone: 'green', name: 'orders.paymentFilter' },
} as const;

/** Says which record an edit was to, and opens its order if it has one. */
export function EditHeading({ edit }: { edit: ReplacedEdit }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { type, current, order } = edit;
  const { name: kind, ...look } = RECORD_LOOKS[type];
  const payment =
    type === 'payment' &&
    'amount' in current &&
    t('replaced.payment', { amount: format.money(current.amount) });
  const subject = 'name' in current ? current.name : payment;

  if (!order) return <Row {...look} title={subject || t(kind)} caption={t(kind)} />;

  const title = t('orders.title', { number: orderLabel(order) });
  const besides = (note: string | null): string => [note, subject].filter(Boolean).join(' · ');
  return 'id' in order ? (
    <LinkRow
      {...look}
      title={title}
      caption={besides(order.customerName)}
      onPress={() => router.navigate(`/orders/${order.id}`)}
    />
  ) : (
    <Row {...look} title={title} caption={besides(t('replaced.deleted'))} />
  );
}
