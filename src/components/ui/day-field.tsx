import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Day } from '@/contract/records';
import { useScheme } from '@/hooks/use-scheme';
import { useWiring } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { usePreferences } from '@/stores/preferences';

import { Button, SquareButton } from './button';
import { PickerField } from './field';
import { Sheet } from './sheet';

interface Props {
  label: string;
  value: Day | null;
  max?: Day;
  onChange(day: Day): void;
  /** Given when the date may be left out. */
  onClear?(): void;
}

export function DayField({ label, value, max, onChange, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useWiring().device;
  const { format, today } = useShop();
  const accent = useScheme().ink.brand;
  const language = usePreferences((state) => state.language);
  // The day marked on the inline calendar, while its sheet is open.
  const [marked, setMarked] = useState<Day | null>(null);

  async function open(): Promise<void> {
    Keyboard.dismiss();
    if (calendar.kind === 'inline') return setMarked(value ?? today);
    const day = await calendar.pick({ value: value ?? today, max });
    if (day) onChange(day);
  }

  function confirm(day: Day): void {
    setMarked(null);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        glyph="calendar-outline"
        value={value ? format.day(value) : t('calendar.noDay')}
        isEmpty={!value}
        onPress={() => void open()}
        beside={
          value &&
          onClear && <SquareButton label={t('common.clear')} glyph="close" onPress={onClear} />
        }
      />
      {marked && calendar.kind === 'inline' && (
        <Sheet
          title={label}
          subtitle={format.day(marked)}
          onClose={() => setMarked(null)}
          footer={<Button label={t('common.done')} onPress={() => confirm(marked)} />}
        >
          <View style={styles.calendar}>
            <calendar.View
              value={marked}
              max={max}
              language={language}
              accent={accent}
              onChange={setMarked}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignItems: 'center' } });
