import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Page } from '@/db/sql';
import type { LiveQuery } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';

import { BlankState } from './blank-state';
import type { Glyph } from './icon';
import { ListTab } from './list-tab';
import { PagedList } from './paged-list';
import { NoMatches, SearchBox } from './search-box';

interface Props<T> {
  /** The section of strings that words the tab. */
  subject: 'customers' | 'items';
  glyph: Glyph;
  countQuery: LiveQuery<[], number>;
  pageQuery: LiveQuery<[search: string, Page], T[]>;
  renderRow(row: T): ReactNode;
  onAdd(): void;
}

/** A tab of named records that can be searched and added to. */
export function DirectoryTab<T extends { id: string }>(props: Props<T>): ReactNode {
  const { subject, glyph, countQuery, pageQuery, renderRow, onAdd } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const count = useLive(countQuery).data;
  const nothingYet = (
    <BlankState
      glyph={glyph}
      title={t(`${subject}.empty`)}
      body={t(`${subject}.emptyBody`)}
      action={{ label: t(`${subject}.add`), glyph: 'add', onPress: onAdd }}
    />
  );
  return (
    <ListTab
      title={t(`shell.${subject}`)}
      subtitle={count ? t(`${subject}.count`, { count }) : ''}
      controls={
        count !== 0 && (
          <SearchBox value={search} placeholder={t(`${subject}.searchHint`)} onChange={setSearch} />
        )
      }
      add={{ label: t(`${subject}.new`), onPress: onAdd }}
    >
      <PagedList
        answer={useLivePages(pageQuery, search)}
        renderRow={renderRow}
        whenEmpty={count === 0 ? nothingYet : <NoMatches onShowAll={() => setSearch('')} />}
      />
    </ListTab>
  );
}
