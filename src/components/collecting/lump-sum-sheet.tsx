import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PaymentDetails } from '@/components/payments/payment-details';
import { AmountField } from '@/components/ui/form-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { LoadFailure } from '@/components/ui/loaded';
import type { Debtor } from '@/db/repos/debts';
import { payLumpSum } from '@/db/repos/lump-sum';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { useSubmit } from '@/hooks/use-submit';
import { useWriteWithUndo } from '@/hooks/use-undoable';
import { owedOn, spreadOver } from '@/lib/debts';
import { paymentFields } from '@/lib/forms';
import { amountText, readAmount } from '@/lib/typed-number';

import { SpreadCard } from './spread-card';

interface Props {
  debtor: Debtor;
  onClose(): void;
}

/** One payment for all of a customer's orders. It starts at everything that they owe. */
export function LumpSumSheet({ debtor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { format, today } = useShop();
  const { currency } = format;
  const writeWithUndo = useWriteWithUndo();
  const { data: debts, failed, retry } = useLive(queries.debts, debtor.id);
  const owed = debts ? owedOn(debts) : debtor.outstanding;

  const form = useForm({
    resolver: zodResolver(paymentFields(currency)),
    defaultValues: {
      amount: amountText(debtor.outstanding, currency),
      method: 'cash' as const,
      paidAt: today,
      note: '',
    },
  });
  const typed = readAmount(useWatch({ control: form.control, name: 'amount' }), currency).value;

  const { submit, problem } = useSubmit(form, async (entry) => {
    const saved = t('payments.saved', { amount: format.money(entry.amount) });
    await writeWithUndo(saved, (tx) => payLumpSum(tx, debtor.id, entry, owed));
    device.haptics.success();
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t('payments.add')}
      subtitle={debtor.name ?? t('orders.unknownCustomer')}
      problem={problem}
      onSubmit={submit}
      onClose={onClose}
    >
      <AmountField
        name="amount"
        label={t('payments.amount')}
        hint={t('money.balanceOf', { amount: format.money(owed) })}
        onSubmitEditing={submit}
      />
      {failed && <LoadFailure retry={retry} />}
      {!!debts?.length && <SpreadCard portions={spreadOver(debts, typed ?? 0)} />}
      <PaymentDetails />
    </FormSheet>
  );
}
