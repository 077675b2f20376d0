import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { LinkRow } from '@/components/ui/row';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { SwitchCard } from '@/components/ui/switch-card';
import { useErrand } from '@/hooks/use-errand';
import { usePhoneSetting } from '@/hooks/use-phone-setting';
import { useServices } from '@/hooks/use-services';
import { useMorning } from '@/stores/morning';

const HOURS = ['5', '6', '7', '8', '9'];
const timeText = (hour: number | string): string => `${hour}:00`;
const setMorning = useMorning.setState;

export function MorningRow(): ReactNode {
  const { t } = useTranslation();
  const { on, hour } = useMorning();
  return (
    <LinkRow
      glyph="sunny"
      tone="amber"
      title={t('morning.title')}
      caption={on ? timeText(hour) : t('morning.off')}
      onPress={() => router.navigate('/settings/morning')}
    />
  );
}

export function MorningScreen(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices().device;
  const { on, hour } = useMorning();
  const allowed = usePhoneSetting(notifications.areAllowed);
  const [refused, setRefused] = useState(false);
  const opening = useErrand(notifications.openSettings);
  const switching = useErrand(async () => {
    if (on) return setMorning({ on: false });
    const granted = await notifications.askToAllow(t('morning.title'));
    await allowed.reread();
    setRefused(!granted);
    return setMorning({ on: granted });
  });

  return (
    <Screen>
      <Header title={t('morning.title')} />
      <ScrollBody>
        <SwitchCard
          glyph="sunny"
          tone="amber"
          label={t('morning.tellMe')}
          explanation={t('morning.tellMeHint')}
          on={on}
          onFlip={switching.onPress}
        />
        {(on || refused) && allowed.value === false && (
          <Banner
            tone="red"
            message={t('morning.blocked')}
            action={{ label: t('morning.openSettings'), onPress: opening.onPress }}
          />
        )}
        {on && (
          <Section title={t('morning.time')}>
            <Segments
              label={t('morning.time')}
              options={HOURS}
              nameOf={timeText}
              value={String(hour)}
              onChange={(chosen) => setMorning({ hour: Number(chosen) })}
            />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
