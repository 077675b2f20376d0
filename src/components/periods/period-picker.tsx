import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DayField } from '@/components/ui/day-field';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { useShop } from '@/hooks/use-shop';
import { daysOf, EVERY_PERIOD, type DayRange, type Period } from '@/lib/periods';

interface Props {
  /** Every period, unless given. */
  options?: readonly Period['name'][];
  value: Period;
  onChange(period: Period): void;
}

export function usePeriodName(period: Period): string {
  const { t } = useTranslation();
  const { format } = useShop();
  return period.name === 'custom' ? format.range(period.range) : t(`calendar.${period.name}`);
}

export function PeriodPicker({ options = EVERY_PERIOD, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  // The range being chosen, while its sheet is open.
  const [range, setRange] = useState<DayRange | null>(null);

  function pick(name: Period['name']): void {
    if (name !== 'custom') return onChange({ name });
    setRange(daysOf(value.name === 'allTime' ? { name: 'year' } : value, today));
  }

  function show(chosen: DayRange): void {
    onChange({ name: 'custom', range: chosen });
    setRange(null);
  }

  return (
    <>
      <Segments
        label={t('calendar.period')}
        options={options}
        nameOf={(name) => t(`calendar.${name}`)}
        value={value.name}
        onChange={pick}
      />
      {range && (
        <Sheet
          title={t('calendar.choosePeriod')}
          onClose={() => setRange(null)}
          footer={<Button label={t('calendar.show')} onPress={() => show(range)} />}
        >
          {/* One end pushes the other along, so a period never runs backwards. */}
          <DayField
            label={t('calendar.from')}
            value={range.from}
            onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
          />
          <DayField
            label={t('calendar.to')}
            value={range.to}
            onChange={(to) => setRange({ from: to < range.from ? to : range.from, to })}
          />
        </Sheet>
      )}
    </>
  );
}
