import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SquareButton } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { Day } from '@/contract/records';
import { useShop } from '@/hooks/use-shop';
import { addDays } from '@/lib/days';
import type { DayRange } from '@/lib/periods';

const LENGTHS = ['day', 'week'] as const;
const DAYS_IN = { day: 1, week: 7 };

export interface Span {
  from: Day;
  length: (typeof LENGTHS)[number];
}

export const daysOfSpan = ({ from, length }: Span): DayRange => ({
  from,
  to: addDays(from, DAYS_IN[length] - 1),
});

interface Props {
  value: Span;
  onChange(span: Span): void;
}

/** One day or seven, stepped through the calendar. */
export function SpanPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { from, length } = value;
  const step = (by: number): void =>
    onChange({ length, from: addDays(from, by * DAYS_IN[length]) });
  return (
    <View style={[layout.column, layout.closeStack]}>
      <Segments
        label={t('calendar.period')}
        options={LENGTHS}
        nameOf={(option) => t(option === 'day' ? 'day.oneDay' : 'calendar.week')}
        value={length}
        onChange={(chosen) => onChange({ from, length: chosen })}
      />
      <View style={layout.line}>
        <SquareButton
          label={t('day.earlier')}
          glyph="arrow-back"
          tone="brand"
          onPress={() => step(-1)}
        />
        <Text aria-live="polite" variant="heading" centered style={layout.fill}>
          {length === 'day' ? format.nearDay(from, today) : format.briefRange(daysOfSpan(value))}
        </Text>
        <SquareButton
          label={t('day.later')}
          glyph="arrow-forward"
          tone="brand"
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}
