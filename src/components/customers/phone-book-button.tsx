import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SquareButton } from '@/components/ui/button';
import { useQuestion } from '@/components/ui/question';
import { useErrand } from '@/hooks/use-errand';
import { useServices } from '@/hooks/use-services';
import { detailsOf, type ContactDetails } from '@/lib/phone-book-details';

interface Props {
  /** The form is about one stored customer, who keeps the details that the contact lacks. */
  amends?: boolean;
  onFill?(): void;
}

/** Fills the name, phone and address of the form around it from one of the phone's contacts. */
export function PhoneBookButton({ amends, onFill }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { setValue, clearErrors } = useFormContext<ContactDetails>();
  const { ask, dialog } = useQuestion();

  async function offerSettings(): Promise<void> {
    const question = {
      title: t('phoneBook.refusedTitle'),
      body: t('phoneBook.refusedBody'),
      yes: t('phoneBook.openSettings'),
    };
    if (await ask(question)) await Linking.openSettings();
  }

  const { onPress } = useErrand(async () => {
    const entry = await device.pickFromPhoneBook();
    if (entry === 'refused') return offerSettings();
    if (!entry) return;
    onFill?.();
    const details = detailsOf(entry);
    for (const field of ['name', 'phone', 'address'] as const) {
      if (amends && !details[field]) continue;
      setValue(field, details[field], { shouldDirty: true });
      clearErrors(field);
    }
  });

  return (
    <>
      <SquareButton
        label={t('phoneBook.pick')}
        glyph="person-add-outline"
        tone="brand"
        onPress={onPress}
      />
      {dialog}
    </>
  );
}
