import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickerField } from '@/components/ui/field';
import { layout } from '@/components/ui/layout';
import { STAY_AT_OFFSET } from '@/components/ui/paged-list';
import { ChoiceRow } from '@/components/ui/row';
import { NoMatches, SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { asProblemCode } from '@/contract/problems';
import type { Profile } from '@/contract/records';
import { useProblemText } from '@/hooks/use-shop';
import { currenciesMatching, currencyOf } from '@/lib/currency';
import { usePreferences } from '@/stores/preferences';

export function CurrencyField({ locked }: { locked?: boolean }): ReactNode {
  const { t } = useTranslation();
  const explain = useProblemText();
  const language = usePreferences((state) => state.language);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Profile, 'currency'>({ name: 'currency' });
  // Null while the sheet is closed.
  const [search, setSearch] = useState<string | null>(null);

  function choose(code: string): void {
    onChange(code);
    setSearch(null);
  }

  return (
    <>
      <PickerField
        label={t('profile.currency')}
        glyph={locked ? 'lock-closed' : 'chevron-down'}
        value={`${value} · ${currencyOf(value).names[language]}`}
        disabled={locked}
        hint={locked ? explain('currencyLocked') : undefined}
        error={error && explain(asProblemCode(error.message))}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet tall title={t('profile.currency')} onClose={() => setSearch(null)}>
          <View style={layout.column}>
            <SearchBox
              value={search}
              placeholder={t('profile.currencySearch')}
              onChange={setSearch}
            />
          </View>
          <FlashList
            data={currenciesMatching(search)}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={STAY_AT_OFFSET}
            ListEmptyComponent={<NoMatches onShowAll={() => setSearch('')} />}
            renderItem={({ item: { code, names } }) => (
              <ChoiceRow
                title={names[language]}
                caption={code}
                chosen={code === value}
                onPress={() => choose(code)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
