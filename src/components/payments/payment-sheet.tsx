import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { AmountField } from '@/components/ui/form-field';
import { layout } from '@/components/ui/layout';
import { useDiscardQuestion } from '@/components/ui/question';
import { Sheet } from '@/components/ui/sheet';
import type { Payment } from '@/contract/records';
import { rebaseEdit } from '@/db/rebase';
import type { OrderSummary } from '@/db/repos/order-lists';
import { removePayment, takePayment } from '@/db/repos/payments';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { useSubmit } from '@/hooks/use-submit';
import { useProblemNotice, useUndoable } from '@/hooks/use-undoable';
import { paymentFields, type PaymentEntry } from '@/lib/forms';
import { orderLabel } from '@/lib/order-number';
import { refundableOn, refundMethodFor } from '@/lib/payment-rules';
import { amountText } from '@/lib/typed-number';
import { showNotice } from '@/stores/notice';

import { PaymentDetails } from './payment-details';

const PAYMENT_WORDS = {
  add: 'payments.add',
  edit: 'payments.edit',
  room: 'money.balanceOf',
  saved: 'payments.saved',
  deleted: 'payments.deleted',
} as const;
const REFUND_WORDS = {
  add: 'cancelling.addRefund',
  edit: 'cancelling.editRefund',
  room: 'cancelling.refundable',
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
  const { book, device } = useServices();
  const { format, today } = useShop();
  const undoable = useUndoable();
  const report = useProblemNotice();
  const { mayDiscard, dialog } = useDiscardQuestion();
  const [id] = useState(() => payment?.id ?? device.newId());

  const isRefund = payment ? payment.amount < 0 : refunding;
  const words = isRefund ? REFUND_WORDS : PAYMENT_WORDS;
  const room = isRefund ? refundableOn(order) : order.balance;
  const amount = payment ? Math.abs(payment.amount) : room;
  const form = useForm({
    resolver: zodResolver(paymentFields(format.currency)),
    defaultValues: {
      amount: amount > 0 ? amountText(amount, format.currency) : '',
      method: payment?.method ?? (refunding ? refundMethodFor(order.payments ?? []) : 'cash'),
      paidAt: payment?.paidAt ?? today,
      note: payment?.note ?? '',
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  const saving = useCarefulSave<PaymentEntry>(
    (db, typed) => rebaseEdit(db, 'payment', payment, typed),
    (tx, entry) => takePayment(tx, { ...entry, id, orderId: order.id }),
  );
  const { submit, problem } = useSubmit(form, async (entry) => {
    const signed = { ...entry, amount: isRefund ? -entry.amount : entry.amount };
    if ((await saving.save(signed)) === false) return;
    device.haptics.success();
    const takeBack = (): void => void book.write((tx) => removePayment(tx, id)).catch(report);
    showNotice({
      message: t(words.saved, { amount: format.money(entry.amount) }),
      undo: payment ? undefined : takeBack,
    });
    onClose();
  });

  function remove(): void {
    onClose();
    void undoable(t(words.deleted, { amount: format.money(amount) }), (tx) =>
      removePayment(tx, id),
    );
  }

  async function dismiss(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onClose();
  }

  const footer = (
    <>
      {problem !== undefined && <Banner tone="red" message={problem} />}
      <View style={layout.flow}>
        {payment && <Button label={t('common.delete')} look="tinted" tone="red" onPress={remove} />}
        <Button label={t('common.save')} style={layout.grow} onPress={submit} />
      </View>
    </>
  );

  return (
    <Sheet
      title={t(payment ? words.edit : words.add)}
      subtitle={`#${orderLabel(order)} · ${order.customerName ?? t('orders.unknownCustomer')}`}
      footer={footer}
      onClose={dismiss}
    >
      <FormProvider {...form}>
        <AmountField
          name="amount"
          label={t('payments.amount')}
          hint={t(words.room, { amount: format.money(room) })}
          onSubmitEditing={submit}
        />
        <PaymentDetails isRefund={isRefund} />
      </FormProvider>
      {dialog}
      {saving.dialog}
    </Sheet>
  );
}
