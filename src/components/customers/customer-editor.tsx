import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Card } from '@/components/ui/card';
import { AddressField, NotesField, PhoneField } from '@/components/ui/contact-fields';
import { FormCheckbox, FormField } from '@/components/ui/form-field';
import { FormScreen } from '@/components/ui/form-screen';
import { Loaded } from '@/components/ui/loaded';
import type { Customer } from '@/contract/records';
import { rebaseEdit } from '@/db/rebase';
import { readCustomer, saveCustomer } from '@/db/repos/customers';
import { queries } from '@/hooks/queries';
import { useLive, useSnapshot } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { customerFields, type CustomerEntry } from '@/lib/forms';

import { PhoneBookButton } from './phone-book-button';

export function EditCustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useSnapshot((db) => readCustomer(db, id));
  return <Loaded answer={answer}>{(customer) => <CustomerEditor customer={customer} />}</Loaded>;
}

export function CustomerEditor({ customer }: { customer?: Customer }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const [id] = useState(() => customer?.id ?? device.newId());
  const form = useForm({
    resolver: zodResolver(customerFields),
    defaultValues: {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      address: customer?.address ?? '',
      notes: customer?.notes ?? '',
      saved: customer?.saved ?? true,
    },
  });
  const phone = useWatch({ control: form.control, name: 'phone' }) ?? '';
  const other = useLive(queries.customersWithPhone, phone).data?.find((known) => known.id !== id);
  const { save, dialog } = useCarefulSave<CustomerEntry>(
    (db, typed) => rebaseEdit(db, 'customer', customer, typed),
    (tx, entry) => saveCustomer(tx, id, entry),
  );

  return (
    <FormScreen form={form} title={t(customer ? 'customers.edit' : 'customers.new')} onSave={save}>
      <Card>
        <FormField
          name="name"
          label={t('common.name')}
          autoCapitalize="words"
          autoFocus={!customer}
          beside={<PhoneBookButton amends={!!customer} />}
        />
        <PhoneField hint={other && t('customers.samePhone', { name: other.name })} />
        <AddressField />
        <NotesField />
        {customer?.saved === false && <FormCheckbox name="saved" label={t('customers.keep')} />}
      </Card>
      {dialog}
    </FormScreen>
  );
}
