import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewScreen } from '@/components/documents/preview-screen';
import { Loaded } from '@/components/ui/loaded';
import { Segments } from '@/components/ui/segments';
import { problemOf } from '@/contract/problems';
import { LANGUAGES, type Language } from '@/contract/records';
import { rememberLanguage, type ReceiptRecords } from '@/db/repos/receipts';
import { receiptOf } from '@/documents/receipt';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useProblemText } from '@/hooks/use-shop';
import { LANGUAGE_NAMES } from '@/i18n';
import { orderLabel } from '@/lib/order-number';
import { showNotice } from '@/stores/notice';
import { usePreferences } from '@/stores/preferences';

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
  const { book } = useServices();
  const explain = useProblemText();
  const appLanguage = usePreferences((state) => state.language);
  const [chosen, setChosen] = useState<Language | null>(null);
  const language = chosen ?? remembered ?? appLanguage;
  const { customer } = order;

  function choose(next: Language): void {
    setChosen(next);
    if (!customer) return;
    book
      .write((tx) => rememberLanguage(tx, customer.id, next))
      .catch((error) => showNotice({ message: explain(problemOf(error).code), isProblem: true }));
  }

  return (
    <PreviewScreen
      title={t('receipts.title', { number: orderLabel(order) })}
      printable={receiptOf(order, business, language)}
      failureText={t('receipts.failed')}
    >
      <Segments
        label={t('receipts.language')}
        options={LANGUAGES}
        nameOf={(option) => LANGUAGE_NAMES[option]}
        value={language}
        onChange={choose}
      />
    </PreviewScreen>
  );
}
