import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { LIMITS } from '@/contract/limits';
import { useProblemText } from '@/hooks/use-shop';
import { BLANK_LINE, isBlankLine, type OrderDraft } from '@/lib/order-draft';

import { CollapsedLine } from './collapsed-line';
import { LineCard } from './line-card';
import { useCollapsedLines } from './use-collapsed-lines';

export function LinesSection(): ReactNode {
  const { t } = useTranslation();
  const explain = useProblemText();
  const { fields, append, remove } = useFieldArray<OrderDraft, 'lines'>({ name: 'lines' });
  const [offeringAt, setOfferingAt] = useState<number | null>(() => fields.findIndex(isBlankLine));
  const { lineGroups, collapseCompleteLines, expandLine } = useCollapsedLines(fields);

  function addLine(): void {
    collapseCompleteLines();
    append(BLANK_LINE, { focusName: `lines.${fields.length}.name` });
    setOfferingAt(fields.length);
  }

  function removeLine(index: number): void {
    setOfferingAt(null);
    remove(index);
  }

  return (
    <Section title={t('shell.items')}>
      {lineGroups.map((group) =>
        group.kind === 'collapsed' ? (
          <RowCard key={group.id}>
            {group.lines.map(({ id, index, summary }) => (
              <CollapsedLine
                key={id}
                index={index}
                summary={summary}
                onExpand={() => expandLine(id)}
              />
            ))}
          </RowCard>
        ) : (
          <LineCard
            key={group.id}
            index={group.index}
            offering={group.index === offeringAt}
            onOffer={setOfferingAt}
            onRemove={fields.length > 1 ? removeLine : undefined}
          />
        ),
      )}
      {fields.length < LIMITS.linesPerOrder ? (
        <Button label={t('editor.addLine')} glyph="add" look="tinted" onPress={addLine} />
      ) : (
        <Banner tone="amber" message={explain('tooManyLines')} />
      )}
    </Section>
  );
}
