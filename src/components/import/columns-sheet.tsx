import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/constants/theme';
import { distinct } from '@/transfer/import/collections';
import { FIELDS_OF, TABLE_KINDS, type Field } from '@/transfer/import/headings';
import { missingField, withField, withKind, type Table } from '@/transfer/import/table';

import { cellExcerpt } from './cell-excerpt';
import { KIND_LOOKS } from './record-counts';

const SAMPLED_ROWS = 20;
const SAMPLES = 3;

function samplesOf({ rows }: Table, column: number): string {
  const cells = rows.slice(0, SAMPLED_ROWS).map((row) => row.cells[column]);
  return cellExcerpt(distinct(cells.filter(Boolean)).slice(0, SAMPLES).join(' · '));
}

interface Props {
  table: Table;
  /** Closing keeps the changes too, since they only alter the preview. */
  onDone(table: Table): void;
}

/** Where the owner corrects what a sheet and its columns were taken to hold. */
export function ColumnsSheet({ table: asOpened, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const [table, setTable] = useState(asOpened);
  const [unfolded, setUnfolded] = useState<number | null>(null);
  const { kind, mapping, headings } = table;
  const missing = missingField(table);
  const nameOf = (field?: Field | null): string =>
    field ? t(`importFields.${field}`) : t('importing.notImported');

  function assign(column: number, field: Field | null): void {
    setTable(withField(table, column, field));
    setUnfolded(null);
  }

  const footer = (
    <>
      {missing && (
        <Banner tone="amber" message={t('importing.sayColumn', { field: nameOf(missing) })} />
      )}
      <Button label={t('common.done')} onPress={() => onDone(table)} />
    </>
  );
  return (
    <Sheet title={cellExcerpt(table.name)} footer={footer} onClose={() => onDone(table)}>
      <Section title={t('importing.holds')}>
        <View style={layout.flow}>
          {[...TABLE_KINDS, null].map((option) => (
            <Chip
              key={option}
              label={t(option ? KIND_LOOKS[option].title : 'importing.notImported')}
              chosen={option === kind}
              onPress={() => setTable(option === kind ? table : withKind(table, option))}
            />
          ))}
        </View>
      </Section>
      {kind && (
        <Section title={t('importing.columns')}>
          <RowCard>
            {headings.map((heading, column) => (
              <View key={column}>
                <Row
                  title={heading || t('importing.column', { number: column + 1 })}
                  caption={samplesOf(table, column)}
                  figure={
                    <Badge
                      label={nameOf(mapping[column])}
                      tone={mapping[column] ? 'brand' : 'neutral'}
                    />
                  }
                  endGlyph={column === unfolded ? 'chevron-up' : 'chevron-down'}
                  aria-expanded={column === unfolded}
                  onPress={() => setUnfolded(column === unfolded ? null : column)}
                />
                {column === unfolded && (
                  <View style={[layout.flow, styles.fields]}>
                    {[null, ...FIELDS_OF[kind]].map((field) => (
                      <Chip
                        key={field}
                        label={nameOf(field)}
                        chosen={field === mapping[column]}
                        onPress={() => assign(column, field)}
                      />
                    ))}
                  </View>
                )}
              </View>
            ))}
          </RowCard>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
