import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { missingField, type Table } from '@/transfer/import/table';

import { cellExcerpt } from './cell-excerpt';
import { ColumnsSheet } from './columns-sheet';
import { KIND_LOOKS } from './record-counts';

function TableLink({ table, onPress }: { table: Table; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { name, kind, mapping, headings } = table;
  const missing = missingField(table);
  const unused = headings.flatMap((heading, at) =>
    mapping[at] ? [] : heading || t('importing.column', { number: at + 1 }),
  );
  const columns = unused.length
    ? t('importing.without', { columns: cellExcerpt(unused.join(', ')) })
    : t('importing.everyColumn');
  const caption = kind ? `${t(KIND_LOOKS[kind].title)} · ${columns}` : t('importing.notImported');
  const request = kind
    ? missing && t('importing.sayColumn', { field: t(`importFields.${missing}`) })
    : t('importing.sayKind');
  return (
    <LinkRow
      glyph="grid"
      tone={request ? 'amber' : 'green'}
      title={name}
      caption={caption}
      onPress={onPress}
    >
      {request ? <Badge tone="amber" label={request} /> : undefined}
    </LinkRow>
  );
}

interface Props {
  tables: readonly Table[];
  onChange(tables: Table[]): void;
}

export function SheetList({ tables, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Table | null>(null);

  function close(changed: Table): void {
    setOpened(null);
    if (changed !== opened) onChange(tables.map((table) => (table === opened ? changed : table)));
  }

  return (
    <>
      <RowCard role="summary" aria-label={t('importing.sheets')}>
        {tables.map((table, index) => (
          <TableLink key={index} table={table} onPress={() => setOpened(table)} />
        ))}
      </RowCard>
      {opened && <ColumnsSheet table={opened} onDone={close} />}
    </>
  );
}
