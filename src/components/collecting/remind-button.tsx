import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { readReminderRecords } from '@/db/repos/debts';
import { reminderOf } from '@/documents/messages';

import { useMessage } from './use-message';

type Props = Pick<ComponentProps<typeof Button>, 'small' | 'style' | 'accessibilityHint'> & {
  customerId: string;
};

export function RemindButton({ customerId, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const remind = useMessage((db) => readReminderRecords(db, customerId), reminderOf);
  return (
    <Button
      {...button}
      label={t('collecting.remind')}
      glyph="chatbubble-ellipses"
      look="tinted"
      onPress={remind}
    />
  );
}
