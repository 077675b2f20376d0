import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/stores/connection';

import { Button } from './button';

/** For what needs the internet. Without it, the button is disabled and says why. */
export function OnlineButton(props: ComponentProps<typeof Button>): ReactNode {
  const { t } = useTranslation();
  return useOnline() ? (
    <Button {...props} />
  ) : (
    <Button {...props} glyph="cloud-offline-outline" unavailable={t('problems.offline')} />
  );
}
