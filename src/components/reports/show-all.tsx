import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** The foot of a list that was cut short. `of` tells a screen reader which list. */
export function ShowAll({ of, onPress }: { of: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      small
      look="plain"
      label={t('common.showAll')}
      accessibilityHint={of}
      onPress={onPress}
    />
  );
}
