import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_LOOKS } from '@/components/replaced-edits/edit-heading';
import { BlankState } from '@/components/ui/blank-state';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { Header, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { RECORD_TYPES } from '@/contract/record-types';
import type { SetAsideRow } from '@/db/repos/set-aside';
import { queries } from '@/hooks/queries';
import { useLivePages } from '@/hooks/use-live';

const LONGEST_NAME = 80;

export function SetAsideScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useLivePages(queries.setAside, null);
  return (
    <Screen>
      <Header title={t('sync.setAside')} />
      <PagedList
        answer={records}
        lead={
          records.data?.length ? <Text ink="neutral">{t('sync.setAsideBody')}</Text> : undefined
        }
        renderRow={(aside) => <AsideRow {...aside} />}
        whenEmpty={
          <BlankState glyph="cloud-done" title={t('sync.upToDate')} body={t('sync.nothingAside')} />
        }
      />
    </Screen>
  );
}

/** Nothing in such a row can be trusted, so it is named by whatever of it makes sense. */
function AsideRow({ reason, row }: SetAsideRow): ReactNode {
  const { t } = useTranslation();
  const type = RECORD_TYPES.find((known) => known === row.type);
  const look = type && RECORD_LOOKS[type];
  const { name, number } = row.data;
  const kind =
    typeof number === 'number' ? t('orders.title', { number }) : t(look?.name ?? 'sync.record');
  return (
    <Row
      glyph={look?.glyph ?? 'help'}
      tone="amber"
      title={typeof name === 'string' && name ? `${kind}: ${name.slice(0, LONGEST_NAME)}` : kind}
      caption={t(`sync.${reason}`)}
    />
  );
}
