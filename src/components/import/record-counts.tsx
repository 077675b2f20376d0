import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/use-shop';
import { TABLE_KINDS } from '@/transfer/import/headings';
import type { ImportPreview } from '@/transfer/import/preview';

export const KIND_LOOKS = {
  orders: { title: 'shell.orders', glyph: 'receipt', tone: 'blue' },
  customers: { title: 'shell.customers', glyph: 'people', tone: 'blue' },
  items: { title: 'shell.items', glyph: 'pricetags', tone: 'violet' },
  payments: { title: 'payments.title', glyph: 'cash', tone: 'green' },
} as const;

interface Props extends Pick<ImportPreview, 'added' | 'known'> {
  title: string;
  /** Shown above the counts. */
  children?: ReactNode;
}

export function RecordCounts({ title, added, known, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const kinds = TABLE_KINDS.filter((kind) => added[kind] || known[kind]);
  if (kinds.length === 0) return null;
  return (
    <Section title={title}>
      {children}
      <RowCard role="summary" aria-label={title}>
        {kinds.map((kind) => (
          <Row
            key={kind}
            {...KIND_LOOKS[kind]}
            title={t(KIND_LOOKS[kind].title)}
            caption={known[kind] ? t('importing.known', { count: known[kind] }) : null}
            figure={<Text variant="strong">{format.count(added[kind])}</Text>}
          />
        ))}
      </RowCard>
    </Section>
  );
}
