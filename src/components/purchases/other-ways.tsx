import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInButtons } from '@/components/account/sign-in-buttons';
import { Card } from '@/components/ui/card';
import { OnlineButton } from '@/components/ui/online-button';
import { Text } from '@/components/ui/text';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';

import { useRestoring } from './use-store';

/** Getting a plan without buying it here: Restore and, in a build with no store, asking us. */
export function OtherWays(): ReactNode {
  const { t } = useTranslation();
  const { cloud, purchases, supportContact } = useServices();
  const email = useLive(queries.syncState).data?.email;
  const restore = (
    <OnlineButton
      {...useRestoring()}
      label={t('purchases.restore')}
      glyph="refresh"
      look="tinted"
    />
  );
  if (purchases) {
    return (
      <Card>
        <Text ink="neutral">{t('purchases.restoreHint')}</Text>
        {restore}
      </Card>
    );
  }

  const contact = supportContact || t('purchases.supplier');
  const how = email ? 'purchases.askUs' : 'purchases.accountThenAskUs';
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('purchases.noStore')}
      </Text>
      <Text selectable ink="neutral">
        {t(cloud ? how : 'purchases.justAskUs', { contact, email })}
      </Text>
      {cloud && (email ? restore : <SignInButtons />)}
    </Card>
  );
}
