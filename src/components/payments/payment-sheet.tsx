import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { AmountField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import type { Payment } from '@/contract/records';
import { rebaseEdit } from '@/db/rebase';
import type { OrderSummary } from '@/db/repos/order-lists';
import { removePayment, takePayment } from '@/db/repos/payments';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { useSubmit } from '@/hooks/use-submit';
import { useUndoable, useUndoNotice } from '@/hooks/use-undoable';
import { paymentFields, type PaymentEntry } from '@/lib/forms';
import { orderLabel } from '@/lib/order-number';
import { refundableOn, refundMethodFor } from '@/lib/payment-rules';
import { amountText } from '@/lib/typed-number';
import { showNotice } from '@/stores/notice';

import { PaymentDetails } from './payment-details';

const PAYMENT_STRING_KEYS = {
  add: 'payments.add',
  edit: 'payments.edit',
  maxAmount: 'money.balanceOf',
  saved: 'payments.saved',
  deleted: 'payments.deleted',
} as const;
const REFUND_STRING_KEYS = {
  add: 'cancelling.addRefund',
  edit: 'cancelling.editRefund',
  maxAmount: 'cancelling.refundable',
  saved: 'cancelling.refundSaved',
  deleted: 'cancelling.refundDeleted',
} as const;

export interface PaymentTask {
  order: OrderSummary & { payments?: Payment[] };
  /** The payment to correct. Without it the sheet adds one, for the whole balance. */
  payment?: Payment;
  /** Adds a refund instead, of all that may go back. */
  refunding?: boolean;
}

type Props = PaymentTask & { onClose(): void };

export function PaymentSheet({ order, payment, refunding, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { format, today } = useShop();
  const undoable = useUndoable();
  const showUndoNotice = useUndoNotice();
  const [id] = useState(() => payment?.id ?? device.newId());

  const isRefund = payment ? payment.amount < 0 : refunding;
  const stringKeys = isRefund ? REFUND_STRING_KEYS : PAYMENT_STRING_KEYS;
  const maxAmount = isRefund ? refundableOn(order) : order.balance;
  const amount = payment ? Math.abs(payment.amount) : maxAmount;
  const form = useForm({
    resolver: zodResolver(paymentFields(format.currency)),
    defaultValues: {
      amount: amount > 0 ? amountText(amount, format.currency) : '',
      method: payment?.method ?? (refunding ? refundMethodFor(order.payments ?? []) : 'cash'),
      paidAt: payment?.paidAt ?? today,
      note: payment?.note ?? '',
    },
  });

  const saving = useCarefulSave<PaymentEntry>(
    (db, typed) => rebaseEdit(db, 'payment', payment, typed),
    (tx, entry) => takePayment(tx, { ...entry, id, orderId: order.id }),
  );
  const { submit, problem } = useSubmit(form, async (entry) => {
    const signed = { ...entry, amount: isRefund ? -entry.amount : entry.amount };
    if ((await saving.save(signed)) === false) return;
    device.haptics.success();
    const message = t(stringKeys.saved, { amount: format.money(entry.amount) });
    if (payment) showNotice({ message });
    else showUndoNotice(message, (tx) => removePayment(tx, id));
    onClose();
  });

  function deletePayment(): void {
    onClose();
    void undoable(t(stringKeys.deleted, { amount: format.money(amount) }), (tx) =>
      removePayment(tx, id),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t(payment ? stringKeys.edit : stringKeys.add)}
      subtitle={`#${orderLabel(order)} · ${order.customerName ?? t('orders.unknownCustomer')}`}
      problem={problem}
      onSubmit={submit}
      onDelete={payment && deletePayment}
      onClose={onClose}
    >
      <AmountField
        name="amount"
        label={t('payments.amount')}
        hint={t(stringKeys.maxAmount, { amount: format.money(maxAmount) })}
        onSubmitEditing={submit}
      />
      <PaymentDetails isRefund={isRefund} />
      {saving.dialog}
    </FormSheet>
  );
}
