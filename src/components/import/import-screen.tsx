import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BlankState } from '@/components/ui/blank-state';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { BehindProgress } from '@/components/ui/progress-screen';
import { Row } from '@/components/ui/row';
import { Footer, Header, Screen, ScrollBody } from '@/components/ui/screen';
import type { ImportPreview } from '@/transfer/import/preview';
import type { ImportOutcome } from '@/transfer/import/write';

import { FindingList } from './finding-list';
import { ImportReview } from './import-review';
import { RecordCounts } from './record-counts';
import { useImport } from './use-import';

const SOURCES = [
  { name: 'ownSheet', glyph: 'grid', tone: 'green' },
  { name: 'otherApps', glyph: 'apps', tone: 'violet' },
  { name: 'ownExport', glyph: 'archive', tone: 'blue' },
] as const;

function Invitation({ problem, onChoose }: { problem?: string; onChoose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <BlankState
          glyph="download-outline"
          title={t('importing.invite')}
          body={t('importing.inviteBody')}
        />
        <RowCard>
          {SOURCES.map(({ name, ...tile }) => (
            <Row
              key={name}
              {...tile}
              title={t(`importing.${name}`)}
              caption={t(`importing.${name}Body`)}
            />
          ))}
        </RowCard>
      </ScrollBody>
      <Footer>
        {problem !== undefined && <Banner tone="red" message={problem} />}
        <Button label={t('restore.choose')} glyph="folder-open" onPress={onChoose} />
      </Footer>
    </>
  );
}

function Imported({
  outcome,
  preview,
}: {
  outcome: ImportOutcome;
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <BlankState
          glyph="checkmark-done"
          tone="green"
          title={t('importing.done')}
          body={t('importing.doneBody')}
        />
        <RecordCounts title={t('importing.added')} added={outcome} known={preview.known} />
        <FindingList list="faults" preview={preview} />
      </ScrollBody>
      <Footer>
        <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </Footer>
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { preview, outcome, problem, progress, actions } = useImport();
  return (
    <BehindProgress progress={progress}>
      <Screen>
        <Header title={t('importing.title')} />
        {!preview ? (
          <Invitation problem={problem} onChoose={actions.chooseFile} />
        ) : outcome ? (
          <Imported outcome={outcome} preview={preview} />
        ) : (
          <ImportReview
            key={preview.tables[0]?.name}
            preview={preview}
            problem={problem}
            actions={actions}
          />
        )}
      </Screen>
    </BehindProgress>
  );
}
