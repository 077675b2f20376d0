import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { LIMITS } from '@/contract/limits';
import { useProblemText } from '@/hooks/use-shop';
import { BLANK_LINE, isBlankLine, type OrderDraft } from '@/lib/order-draft';

import { LineCard } from './line-card';

export function LinesSection(): ReactNode {
  const { t } = useTranslation();
  const explain = useProblemText();
  const { fields, append, remove } = useFieldArray<OrderDraft, 'lines'>({ name: 'lines' });
  const [offeringAt, setOfferingAt] = useState<number | null>(() => fields.findIndex(isBlankLine));

  function addLine(): void {
    append(BLANK_LINE, { focusName: `lines.${fields.length}.name` });
    setOfferingAt(fields.length);
  }

  function removeLine(index: number): void {
    setOfferingAt(null);
    remove(index);
  }

  return (
    <Section title={t('shell.items')}>
      {fields.map(({ id }, index) => (
        <LineCard
          key={id}
          index={index}
          offering={index === offeringAt}
          onOffer={setOfferingAt}
          onRemove={fields.length > 1 ? removeLine : undefined}
        />
      ))}
      {fields.length < LIMITS.linesPerOrder ? (
        <Button label={t('editor.addLine')} glyph="add" look="tinted" onPress={addLine} />
      ) : (
        <Banner tone="amber" message={explain('tooManyLines')} />
      )}
    </Section>
  );
}
