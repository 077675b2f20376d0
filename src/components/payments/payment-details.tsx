import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/ui/day-field';
import { FormField } from '@/components/ui/form-field';
import { useShop } from '@/hooks/use-shop';

import { MethodField } from './method-field';

/** The fields of a payment's form that follow its amount. */
export function PaymentDetails({ isRefund }: { isRefund?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  return (
    <>
      <MethodField name="method" isRefund={isRefund} />
      <Controller
        name="paidAt"
        render={({ field: { value, onChange } }) => (
          <DayField label={t('payments.date')} value={value} max={today} onChange={onChange} />
        )}
      />
      <FormField name="note" label={t('payments.note')} placeholder={t('common.optional')} />
    </>
  );
}
