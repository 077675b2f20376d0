import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { LinkRow } from '@/components/ui/row';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { SwitchCard } from '@/components/ui/switch-card';
import { useErrand } from '@/hooks/use-errand';
import { usePhoneSetting } from '@/hooks/use-phone-setting';
import { useServices } from '@/hooks/use-services';
import { useLockSetting, useVisit } from '@/stores/lock';

import { isOwner } from './visits';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { on } = useLockSetting();
  return (
    <LinkRow
      glyph="lock-closed"
      tone="blue"
      title={t('lock.title')}
      caption={t(on ? 'lock.on' : 'lock.off')}
      onPress={() => router.navigate('/settings/lock')}
    />
  );
}

function setLock(on: boolean): void {
  useVisit.setState({ admitted: true });
  useLockSetting.setState({ on });
}

export function LockSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { screenLock } = useServices().device;
  const { on } = useLockSetting();
  const lacksScreenLock = usePhoneSetting(screenLock.isSet).value === false;
  // Asking first proves that the owner can get back in.
  const switching = useErrand(async () => (await isOwner(screenLock)) && setLock(!on));
  return (
    <Screen>
      <Header title={t('lock.title')} />
      <ScrollBody>
        <SwitchCard
          glyph="lock-closed"
          tone="blue"
          label={t('lock.lockApp')}
          explanation={`${t('lock.lockAppHint')}\n\n${t('lock.hidesShop')}`}
          on={on}
          disabled={lacksScreenLock && !on}
          onFlip={switching.onPress}
        />
        {lacksScreenLock && <Banner tone="amber" message={t('lock.noScreenLock')} />}
      </ScrollBody>
    </Screen>
  );
}
