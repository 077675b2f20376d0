import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageChoice } from '@/components/customers/use-language-choice';
import { PreviewScreen } from '@/components/documents/preview-screen';
import { PeriodPicker } from '@/components/periods/period-picker';
import { Banner } from '@/components/ui/banner';
import { Loaded } from '@/components/ui/loaded';
import type { StatementRecords } from '@/db/repos/statements';
import { statementOf } from '@/documents/statement';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { daysOf, type Period } from '@/lib/periods';

const PERIODS = ['month', 'lastMonth', 'year', 'allTime', 'custom'] as const;

export function StatementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { today } = useShop();
  const [period, setPeriod] = useState<Period>({ name: 'month' });
  return (
    <Loaded answer={useLive(queries.statement, id, daysOf(period, today))}>
      {(records) => (
        <StatementPreview records={records}>
          <PeriodPicker options={PERIODS} value={period} onChange={setPeriod} />
        </StatementPreview>
      )}
    </Loaded>
  );
}

interface PreviewProps {
  records: StatementRecords;
  children: ReactNode;
}

function StatementPreview({ records, children }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { customer, shortened, range } = records;
  const { language, picker } = useLanguageChoice(customer.id, customer.language);
  return (
    <PreviewScreen
      title={t('statements.title')}
      printable={statementOf(records, language, today)}
      failureText={t('statements.failed')}
    >
      {children}
      {picker}
      {shortened && (
        <Banner
          tone="blue"
          glyph="information-circle"
          message={t('statements.shortened', { day: format.day(range.from) })}
        />
      )}
    </PreviewScreen>
  );
}
