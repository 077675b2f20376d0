import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from './form-field';

// Fields that a shop, a customer and an order all have.

interface Props {
  placeholder?: string;
  hint?: string;
}

export function PhoneField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="phone"
      label={t('common.phone')}
      inputMode="tel"
      placeholder={t('common.optional')}
      {...props}
    />
  );
}

export function AddressField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="address"
      label={t('common.address')}
      autoCapitalize="words"
      placeholder={t('common.optional')}
      {...props}
    />
  );
}

export function NotesField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="notes"
      label={t('common.notes')}
      placeholder={t('common.notesHint')}
      multiline
      autoCorrect
    />
  );
}
