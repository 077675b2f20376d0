import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { PagedList } from '@/components/ui/paged-list';
import { goBack, Header, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { queries } from '@/hooks/queries';
import { useLivePages } from '@/hooks/use-live';

import { ReplacedEditRow } from './replaced-edit-row';

export function ReplacedEditsScreen(): ReactNode {
  const { t } = useTranslation();
  const edits = useLivePages(queries.replacedEdits, null);
  return (
    <Screen>
      <Header title={t('replaced.title')} />
      <PagedList
        answer={edits}
        lead={edits.data?.length ? <Text ink="neutral">{t('replaced.why')}</Text> : undefined}
        renderRow={(edit) => <ReplacedEditRow edit={edit} />}
        whenEmpty={
          <BlankState
            glyph="checkmark-done"
            tone="green"
            title={t('replaced.none')}
            body={t('replaced.noneBody')}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
