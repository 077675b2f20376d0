import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneBookButton } from '@/components/customers/phone-book-button';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip, Strip } from '@/components/ui/chip';
import { AddressField, PhoneField } from '@/components/ui/contact-fields';
import { FormCheckbox, FormField } from '@/components/ui/form-field';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { customerPart, type Contact, type OrderDraft } from '@/lib/order-draft';

const DETAILS = ['phone', 'address'] as const;

export function CustomerCard(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<OrderDraft>();
  const [picked, name, phone, address] = useWatch({
    control,
    name: ['picked', 'name', 'phone', 'address'],
  });
  const suggested = useLive(queries.suggestedCustomers, name).data;
  const samePhone = useLive(queries.customersWithPhone, phone).data;
  const recognised = useLive(queries.recognisedCustomer, { name, phone, address }).data;

  const [unpicked, setUnpicked] = useState<Contact | null>(null);

  /** A typed address stays, for this order, and so does a phone where the customer has none. */
  function pickCustomer(customer: Contact, correctedName?: string): void {
    const customerFields = { ...customerPart(customer), name: correctedName ?? customer.name };
    if (getValues('address').trim()) customerFields.address = getValues('address');
    for (const field of ['picked', 'name', ...DETAILS] as const) {
      if (customerFields[field]) setValue(field, customerFields[field], { shouldDirty: true });
    }
  }

  // Another name is another person, who must not inherit this one's phone and address.
  function unpick(): void {
    if (!picked) return;
    setValue('picked', null);
    setUnpicked(picked);
    for (const field of DETAILS) {
      if (getValues(field) === picked[field]) setValue(field, '');
    }
  }

  const known = picked ?? recognised;
  const edited = picked && (name !== picked.name || phone !== (picked.phone ?? ''));
  const goesElsewhere = !!known?.address && address.trim() !== '' && address !== known.address;
  const phoneOffers = known ? [] : (samePhone ?? []);
  return (
    <Card>
      <FormField
        name="name"
        label={t('editor.customer')}
        placeholder={t('editor.customerHint')}
        autoCapitalize="words"
        onChangeText={unpick}
        beside={<PhoneBookButton onFill={unpick} />}
      />
      {!picked && <Offers customers={suggested ?? []} onPick={pickCustomer} />}
      {unpicked && !known && name.trim() !== '' && (
        <Banner
          tone="blue"
          glyph="create"
          message={t('editor.stillThem', { name: unpicked.name })}
          action={{ label: t('editor.correctName'), onPress: () => pickCustomer(unpicked, name) }}
        />
      )}
      <PhoneField hint={phoneOffers.length ? t('editor.knownPhone') : undefined} />
      <Offers customers={phoneOffers} onPick={pickCustomer} />
      <AddressField hint={goesElsewhere ? t('editor.thisOrderOnly') : undefined} />
      {known ? (
        <Banner
          tone={edited ? 'amber' : 'green'}
          glyph="person-circle"
          message={t(edited ? 'editor.updatesCustomer' : 'editor.savedCustomer')}
        />
      ) : (
        name.trim() !== '' && <FormCheckbox name="saveCustomer" label={t('editor.saveCustomer')} />
      )}
    </Card>
  );
}

interface OffersProps {
  customers: Contact[];
  onPick(customer: Contact): void;
}

function Offers({ customers, onPick }: OffersProps): ReactNode {
  if (customers.length === 0) return null;
  return (
    <Strip>
      {customers.map((customer) => (
        <Chip
          key={customer.id}
          label={customer.name}
          caption={customer.phone ?? customer.address}
          onPress={() => onPick(customer)}
        />
      ))}
    </Strip>
  );
}
