import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { FormScreen } from '@/components/ui/form-screen';
import { Loaded } from '@/components/ui/loaded';
import { useQuestion } from '@/components/ui/question';
import { Section } from '@/components/ui/section';
import { PROFILE_ID } from '@/contract/record-types';
import { RECORD_SHAPES, type Profile } from '@/contract/records';
import { rebaseEdit } from '@/db/rebase';
import { readCurrencyTies, readProfile, saveProfile } from '@/db/repos/profile';
import { useSnapshot } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { currencyObstacle, type CurrencyTies } from '@/lib/currency';

import { BusinessCard } from './business-card';

const EXAMPLE_AMOUNT = 1500;

export function ProfileScreen(): ReactNode {
  const answer = useSnapshot(async (db) => {
    const profile = await readProfile(db);
    return profile && { profile, ties: await readCurrencyTies(db) };
  });
  return <Loaded answer={answer}>{(stored) => <ProfileEditor {...stored} />}</Loaded>;
}

function ProfileEditor({ profile, ties }: { profile: Profile; ties: CurrencyTies }): ReactNode {
  const { t } = useTranslation();
  const example = useShop().format.count(EXAMPLE_AMOUNT);
  const { ask, dialog } = useQuestion();
  const form = useForm({ defaultValues: profile, resolver: zodResolver(RECORD_SHAPES.profile) });
  const saving = useCarefulSave<Profile>(
    (db, typed) => rebaseEdit(db, 'profile', { ...profile, id: PROFILE_ID }, typed),
    // With amounts stored, a change of currency gets this far only after a yes.
    (tx, entry) => saveProfile(tx, entry, { currencyConfirmed: ties.hasAmounts }),
  );

  async function save(edited: Profile): Promise<void | false> {
    const mustAsk =
      currencyObstacle(profile.currency, edited.currency, ties) === 'currencyUnconfirmed';
    const question = {
      title: t('profile.changeCurrencyTitle', { code: edited.currency }),
      body: t('profile.changeCurrencyBody', {
        before: `${profile.currency}\u00a0${example}`,
        after: `${edited.currency}\u00a0${example}`,
      }),
      yes: t('profile.changeCurrency'),
    };
    if (mustAsk && !(await ask(question))) return false;
    return saving.save(edited);
  }

  return (
    <FormScreen form={form} title={t('profile.title')} onSave={save}>
      <BusinessCard currencyLocked={ties.synced} />
      <Section title={t('profile.receipts')}>
        <Card>
          <FormField
            name="bankDetails"
            label={t('receipts.bankDetails')}
            placeholder={t('receipts.bankDetailsHint')}
            hint={t('receipts.bankDetailsUse')}
            multiline
          />
          <FormField
            name="receiptFooter"
            label={t('profile.receiptFooter')}
            placeholder={t('profile.receiptFooterHint')}
            multiline
          />
        </Card>
      </Section>
      {dialog}
      {saving.dialog}
    </FormScreen>
  );
}
