import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MethodField } from '@/components/payments/method-field';
import { Chip } from '@/components/ui/chip';
import { AmountField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { cancelOrder } from '@/db/repos/cancelling';
import type { Order } from '@/db/repos/order-detail';
import { useShop } from '@/hooks/use-shop';
import { useSubmit } from '@/hooks/use-submit';
import { useWriteWithUndo } from '@/hooks/use-undoable';
import { cancellationFields } from '@/lib/forms';
import { orderLabel } from '@/lib/order-number';
import { refundMethodFor } from '@/lib/payment-rules';
import { amountText, readAmount } from '@/lib/typed-number';

interface Props {
  order: Order;
  onClose(): void;
}

export function CancelSheet({ order, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const writeWithUndo = useWriteWithUndo();
  const { currency } = format;
  const number = orderLabel(order);
  const paid = Math.max(0, order.paid);
  const form = useForm({
    resolver: zodResolver(cancellationFields(currency)),
    defaultValues: { refund: amountText(paid, currency), method: refundMethodFor(order.payments) },
  });
  const refund = readAmount(useWatch({ control: form.control, name: 'refund' }), currency).value;
  const kept = paid - (refund ?? Infinity);

  const { submit, problem } = useSubmit(form, async (entry) => {
    if (entry.refund > paid) return form.setError('refund', { message: 'refundExceedsPaid' });
    await writeWithUndo(t('cancelling.done', { number }), (tx) => cancelOrder(tx, order.id, entry));
    onClose();
  });

  const offer = (label: string, amount: number): ReactNode => (
    <Chip
      label={label}
      chosen={refund === amount}
      onPress={() =>
        form.setValue('refund', amountText(amount, currency), {
          shouldValidate: true,
          shouldDirty: true,
        })
      }
    />
  );

  return (
    <FormSheet
      form={form}
      title={t('cancelling.title', { number })}
      subtitle={order.customerName ?? undefined}
      problem={problem}
      submitLabel={t('cancelling.action')}
      destructive
      onSubmit={submit}
      onClose={onClose}
    >
      <Text ink="neutral">{t('cancelling.body')}</Text>
      {/* A sync can take the payments away while a refund is still typed here. */}
      {(paid > 0 || refund !== 0) && (
        <>
          <Text variant="strong">{t('cancelling.howMuch', { paid: format.money(paid) })}</Text>
          <View style={layout.flow}>
            {offer(t('cancelling.all'), paid)}
            {offer(t('cancelling.nothing'), 0)}
          </View>
          <AmountField
            name="refund"
            label={t('cancelling.refund')}
            hint={kept >= 0 ? t('cancelling.youKeep', { amount: format.money(kept) }) : undefined}
          />
          {refund !== 0 && <MethodField name="method" isRefund />}
        </>
      )}
    </FormSheet>
  );
}
