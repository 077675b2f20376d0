import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { useQuestion } from '@/components/ui/question';
import { Text } from '@/components/ui/text';
import { TileHeading } from '@/components/ui/tile-heading';
import { useErrand } from '@/hooks/use-errand';
import { useCloud } from '@/hooks/use-services';
import { useUnfinishedOrder } from '@/stores/unfinished-order';

/** What stops a sync until the owner has chosen. */
export const OBSTACLES = ['otherAccount', 'otherShop', 'accountCurrency'] as const;

interface Props {
  email: string;
  obstacle: (typeof OBSTACLES)[number];
}

/** Asks what becomes of records that cannot simply join the account that is signed in. */
export function OtherAccountCard({ email, obstacle }: Props): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const { ask, dialog } = useQuestion();
  const [backedUp, setBackedUp] = useState(false);

  const copy = useErrand(async () => {
    await cloud.copyRecordsIn();
    void cloud.syncNow();
  });
  const remove = useErrand(async () => {
    const question = { title: t('sync.removeTitle'), body: t('sync.removeBody') };
    if (!(await ask({ ...question, yes: t('sync.remove'), destructive: true }))) return;
    await cloud.removeRecords();
    useUnfinishedOrder.setState({ order: null });
    void cloud.syncNow();
  });

  return (
    <Card>
      <TileHeading glyph="swap-horizontal" tone="amber" title={t('sync.whose')} caption={email} />
      <Text>{t(`problems.${obstacle}`)}</Text>
      {obstacle !== 'accountCurrency' && <Button {...copy} label={t('sync.copy')} glyph="copy" />}
      <Divider />
      <Text ink="neutral">{t('sync.removeHint')}</Text>
      <Button
        label={t('sync.saveBackup')}
        look="tinted"
        onPress={() => router.navigate('/export')}
      />
      <Checkbox label={t('sync.backupSaved')} checked={backedUp} onChange={setBackedUp} />
      <Button {...remove} label={t('sync.remove')} look="tinted" tone="red" disabled={!backedUp} />
      {dialog}
    </Card>
  );
}
