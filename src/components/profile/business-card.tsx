import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { AddressField, PhoneField } from '@/components/ui/contact-fields';
import { FormField } from '@/components/ui/form-field';

import { CurrencyField } from './currency-field';

interface Props {
  autoFocus?: boolean;
  currencyLocked?: boolean;
}

export function BusinessCard({ autoFocus, currencyLocked }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        name="name"
        label={t('profile.businessName')}
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <CurrencyField locked={currencyLocked} />
      <PhoneField placeholder={t('profile.forReceipts')} />
      <AddressField placeholder={t('profile.forReceipts')} />
    </Card>
  );
}
