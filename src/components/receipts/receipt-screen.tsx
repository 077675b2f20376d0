import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageChoice } from '@/components/customers/use-language-choice';
import { PreviewScreen } from '@/components/documents/preview-screen';
import { Loaded } from '@/components/ui/loaded';
import type { ReceiptRecords } from '@/db/repos/receipts';
import { receiptOf } from '@/documents/receipt';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { orderLabel } from '@/lib/order-number';

export function ReceiptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded answer={useLive(queries.receipt, id)}>
      {(records) => <ReceiptPreview {...records} />}
    </Loaded>
  );
}

function ReceiptPreview({ order, business, language: remembered }: ReceiptRecords): ReactNode {
  const { t } = useTranslation();
  const { language, picker } = useLanguageChoice(order.customer?.id, remembered);
  return (
    <PreviewScreen
      title={t('receipts.title', { number: orderLabel(order) })}
      printable={receiptOf(order, business, language)}
      failureText={t('receipts.failed')}
    >
      {picker}
    </PreviewScreen>
  );
}
