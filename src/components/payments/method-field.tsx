import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Labelled } from '@/components/ui/field';
import { Segments } from '@/components/ui/segments';
import { PAYMENT_METHODS, type PaymentMethod } from '@/contract/records';

export function MethodField({ name, isRefund }: { name: string; isRefund?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<Record<string, PaymentMethod>>({ name }).field;
  const label = t(isRefund ? 'cancelling.method' : 'payments.method');
  return (
    <Labelled label={label}>
      <Segments<PaymentMethod>
        label={label}
        options={PAYMENT_METHODS}
        nameOf={(method) => t(`payments.${method}`)}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}
