import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkedDay } from '@/components/day/links';
import { PreviewScreen } from '@/components/documents/preview-screen';
import { Banner } from '@/components/ui/banner';
import { BlankState } from '@/components/ui/blank-state';
import { Loaded } from '@/components/ui/loaded';
import { Header, Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { LANGUAGES, type Language } from '@/contract/records';
import type { Parcel, ParcelChoice } from '@/db/repos/parcels';
import { labelsOf } from '@/documents/labels';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { LANGUAGE_NAMES } from '@/i18n';
import { orderLabel } from '@/lib/order-number';
import { usePreferences } from '@/stores/preferences';

export function OrderLabelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabelPreview title={t('labels.one')} choice={{ orderId: id }} />;
}

export function DayLabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const day = useLinkedDay();
  return (
    <LabelPreview title={`${t('labels.many')} · ${format.nearDay(day, today)}`} choice={{ day }} />
  );
}

function LabelPreview({ title, choice }: { title: string; choice: ParcelChoice }): ReactNode {
  const { t } = useTranslation();
  // The courier reads a label, so it neither follows nor changes the customer's language.
  const [language, setLanguage] = useState(usePreferences((state) => state.language));
  return (
    <Loaded answer={useLive(queries.dispatch, choice)}>
      {(dispatch) =>
        dispatch.parcels.length === 0 ? (
          <Screen>
            <Header title={title} />
            <BlankState glyph="cube-outline" title={t('labels.none')} body={t('labels.noneBody')} />
          </Screen>
        ) : (
          <PreviewScreen
            title={title}
            printable={labelsOf(dispatch, choice, language)}
            failureText={t('labels.failed')}
          >
            <Segments<Language>
              label={t('labels.language')}
              options={LANGUAGES}
              nameOf={(option) => LANGUAGE_NAMES[option]}
              value={language}
              onChange={setLanguage}
            />
            <MissingAddresses parcels={dispatch.parcels} />
          </PreviewScreen>
        )
      }
    </Loaded>
  );
}

const MOST_NAMED = 3;

/** Its button mends the first of them. */
function MissingAddresses({ parcels }: { parcels: Parcel[] }): ReactNode {
  const { t } = useTranslation();
  const lacking = parcels.filter(({ recipient }) => !recipient?.address);
  if (lacking.length === 0) return null;
  const orders =
    lacking.length > MOST_NAMED
      ? t('orders.count', { count: lacking.length })
      : lacking.map((parcel) => `#${orderLabel(parcel)}`).join(', ');
  const [first] = lacking.flatMap(({ recipient }) => recipient ?? []);
  return (
    <Banner
      tone="amber"
      message={t('labels.noAddress', { orders })}
      action={
        first && {
          label: t('labels.addAddress'),
          onPress: () => router.navigate(`/customers/${first.id}/edit`),
        }
      }
    />
  );
}
