import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { readReceiptRecords } from '@/db/repos/receipts';
import { confirmationOf } from '@/documents/messages';

import { useMessage } from './use-message';

export function ConfirmationRow({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const label = t('collecting.confirm');
  const confirm = useMessage((db) => readReceiptRecords(db, orderId), confirmationOf);
  return (
    <Row
      glyph="chatbubble-ellipses"
      title={label}
      aria-label={label}
      endGlyph="open-outline"
      onPress={confirm}
    />
  );
}
