import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Divider, RowCard } from '@/components/ui/card';
import { STAY_AT_OFFSET } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useProblemText, useShop } from '@/hooks/use-shop';
import type { ImportPreview } from '@/transfer/import/preview';
import type { Finding } from '@/transfer/import/reading/context';

import { cellExcerpt } from './cell-excerpt';

const SHOWN_AT_FIRST = 3;
const LOOKS = {
  faults: { glyph: 'close-circle', tone: 'red' },
  remarks: { glyph: 'information-circle', tone: 'amber' },
} as const;

interface Props {
  list: keyof typeof LOOKS;
  preview: ImportPreview;
}

function FindingRow({ finding, list, preview }: Props & { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const explain = useProblemText();
  const { sheet, line, heading = '', text = '', cause, theirs = 0, ours = 0 } = finding;

  const cell = [heading, text].filter(Boolean).map(cellExcerpt).join(': ');
  const place = [preview.tables.length > 1 && sheet, t('importing.line', { line }), cell];
  const replace = {
    theirs: format.money(theirs),
    ours: format.money(ours),
    day: finding.day && format.day(finding.day),
    currency: format.currency.code,
  };
  return (
    <Row
      {...LOOKS[list]}
      title={place.filter(Boolean).join(' · ')}
      caption={
        typeof cause === 'string' ? t(`importFindings.${cause}`, { replace }) : explain(cause.rule)
      }
    />
  );
}

const InsetDivider = (): ReactNode => <Divider inset />;

/** The first few findings of a kind, and the way to every one of them. */
export function FindingList(props: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const [showingAll, setShowingAll] = useState(false);
  const findings = props.preview[props.list];
  if (findings.length === 0) return null;

  const title = t(`importing.${props.list}`);
  return (
    <Section title={title} aside={format.count(findings.length)}>
      <RowCard role="summary" aria-label={title}>
        {findings.slice(0, SHOWN_AT_FIRST).map((finding, index) => (
          <FindingRow key={index} {...props} finding={finding} />
        ))}
        {findings.length > SHOWN_AT_FIRST && (
          <Button
            label={t('common.showAll')}
            look="plain"
            accessibilityHint={title}
            onPress={() => setShowingAll(true)}
          />
        )}
      </RowCard>
      {showingAll && (
        <Sheet tall title={title} onClose={() => setShowingAll(false)}>
          <FlashList
            data={findings}
            renderItem={({ item }) => <FindingRow {...props} finding={item} />}
            ItemSeparatorComponent={InsetDivider}
            maintainVisibleContentPosition={STAY_AT_OFFSET}
          />
        </Sheet>
      )}
    </Section>
  );
}
