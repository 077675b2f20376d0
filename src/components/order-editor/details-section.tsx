import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Chip, Strip } from '@/components/ui/chip';
import { NotesField } from '@/components/ui/contact-fields';
import { DayField } from '@/components/ui/day-field';
import { Section } from '@/components/ui/section';
import { useShop } from '@/hooks/use-shop';
import { addDays } from '@/lib/days';
import type { OrderDraft } from '@/lib/order-draft';

const DAYS_AHEAD = [0, 1, 2, 3];

export function DetailsSection(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { value, onChange } = useController<OrderDraft, 'dueDate'>({ name: 'dueDate' }).field;
  return (
    <Section title={t('editor.details')}>
      <Card>
        <DayField
          label={t('editor.dueDate')}
          value={value}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
        <Strip>
          {DAYS_AHEAD.map((ahead) => addDays(today, ahead)).map((day) => (
            <Chip
              key={day}
              label={format.nearDay(day, today)}
              chosen={day === value}
              onPress={() => onChange(day === value ? null : day)}
            />
          ))}
        </Strip>
        <NotesField />
      </Card>
    </Section>
  );
}
