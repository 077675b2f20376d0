import { SquareButton } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { CORNER, SIZE } from '@/constants/theme';
import type { InlineCalendarProps } from '@/contract/device';
import { themed } from '@/hooks/use-scheme';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/i18n';
import { dayOf } from '@/lib/days';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const WEEKDAYS = {
  en: ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'],
  si: ['ස', 'අ', 'බ', 'බ්‍ර', 'සි', 'සෙ', 'ඉ'],
  ta: ['தி', 'செ', 'பு', 'வி', 'வெ', 'ச', 'ஞா'],
};

/** Stands in for the phone's date picker. */
export function MonthGrid({ value, max, language, onChange }: InlineCalendarProps): ReactNode {
  const styles = useStyles();
  const { format } = useShop();
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const monday = month.subtract((month.day() + 6) % 7, 'day');
  const monthName = i18n.t('calendar.months', { lng: language }).split(',')[month.month()];
  const turn = (months: number) => () => setMonth(month.add(months, 'month'));

  function cell(_: unknown, index: number): ReactNode {
    const date = monday.add(index, 'day');
    const day = dayOf(date);
    if (!date.isSame(month, 'month')) return <View key={day} style={styles.cell} />;
    return (
      <Tappable
        key={day}
        aria-label={format.day(day)}
        disabled={max !== undefined && day > max}
        onPress={() => onChange(day)}
        style={[styles.cell, day === value && styles.chosen]}
      >
        <Text ink={day === value ? 'onFill' : 'text'}>{String(date.date())}</Text>
      </Tappable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={layout.line}>
        <SquareButton label="Previous month" glyph="chevron-back" onPress={turn(-1)} />
        <Text variant="heading" centered style={layout.fill}>{`${monthName} ${month.year()}`}</Text>
        <SquareButton label="Next month" glyph="chevron-forward" onPress={turn(1)} />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS[language].map((name) => (
          <View key={name} style={styles.cell}>
            <Text variant="label" ink="muted">
              {name}
            </Text>
          </View>
        ))}
        {Array.from({ length: 42 }, cell)}
      </View>
    </View>
  );
}

const useStyles = themed((scheme) => ({
  calendar: { width: '100%', maxWidth: 400 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  chosen: { backgroundColor: scheme.ink.brand },
}));
