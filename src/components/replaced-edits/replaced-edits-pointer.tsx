import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';

export function ReplacedEditsPointer({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      <LinkRow
        glyph="swap-horizontal"
        tone="amber"
        title={t('replaced.title')}
        caption={t('replaced.count', { count })}
        onPress={() => router.navigate('/replaced-edits')}
      />
    </RowCard>
  );
}
