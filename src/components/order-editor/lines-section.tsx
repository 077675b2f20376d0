import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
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
  const { summaries, collapseCompleteLines, expandLine } = useCollapsedLines(fields);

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
      {fields.map(({ id }, index) =>
        summaries[id] ? (
          <CollapsedLine
            key={id}
            index={index}
            summary={summaries[id]}
            onExpand={() => expandLine(id)}
          />
        ) : (
          <LineCard
            key={id}
            index={index}
            offering={index === offeringAt}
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
