import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/use-shop';
import type { ImportPreview } from '@/transfer/import/preview';
import type { Answers, ImportQuestion } from '@/transfer/import/reading/context';

type WordedOption =
  | 'once'
  | 'each'
  | 'Delivered'
  | 'New'
  | 'paid'
  | 'owed'
  | 'perUnit'
  | 'perLine'
  | 'byLines'
  | 'byFile'
  | 'skipThem'
  | 'addThem';

interface Props {
  preview: ImportPreview;
  onChange(answers: Answers): void;
}

export function QuestionCard({
  preview: { questions, answers, tables },
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  if (questions.length === 0) return null;

  function wordingOf({ topic, example, orderCount = 0 }: ImportQuestion): string {
    const orders = t('orders.count', { count: orderCount });
    const asked = t(`importing.${topic}`, { replace: { ...example, orders } });
    return example && tables.length > 1 ? `${example.sheet} · ${asked}` : asked;
  }

  function labelOf({ topic, example }: ImportQuestion, option: string): string {
    const reading = example?.readings?.[option];
    if (reading === undefined) return t(`importing.${option as WordedOption}`);
    return topic === 'dayOrder' ? format.day(reading) : reading;
  }

  return (
    <Section title={t('importing.questions')}>
      <Card style={layout.stack}>
        {questions.map((question) => (
          <View
            key={question.id}
            role="group"
            aria-label={wordingOf(question)}
            style={layout.closeStack}
          >
            <Text variant="strong">{wordingOf(question)}</Text>
            <View style={layout.flow}>
              {question.options.map((option) => (
                <Chip
                  key={option}
                  label={labelOf(question, option)}
                  chosen={answers[question.id] === option}
                  onPress={() => onChange({ ...answers, [question.id]: option })}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
