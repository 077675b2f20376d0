import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function LabelButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('labels.one')}
      glyph="cube-outline"
      look="tinted"
      onPress={() => router.navigate(`/orders/${orderId}/label`)}
    />
  );
}
