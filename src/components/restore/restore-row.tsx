import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/row';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkRow
      glyph="archive"
      tone="amber"
      title={t('restore.title')}
      caption={t('restore.summary')}
      onPress={() => router.navigate('/restore')}
    />
  );
}
