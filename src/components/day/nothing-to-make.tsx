import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';

export function NothingToMake(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      glyph="clipboard-outline"
      title={t('day.nothingToMake')}
      body={t('day.nothingToMakeBody')}
    />
  );
}
