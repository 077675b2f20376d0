import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountLine } from '@/components/ui/amount-line';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { FigureCard } from '@/components/ui/figure-card';
import { layout } from '@/components/ui/layout';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { trialOrdersLeft } from '@/lib/trial';
import { useEntitlement } from '@/stores/entitlement';
import { isAnswered, type ImportPreview } from '@/transfer/import/preview';
import { isPartOfExport } from '@/transfer/import/table';

import { FindingList } from './finding-list';
import { QuestionCard } from './question-card';
import { RecordCounts } from './record-counts';
import { SheetList } from './sheet-list';
import type { ImportActions } from './use-import';

interface Props {
  preview: ImportPreview;
  problem: string | undefined;
  actions: ImportActions;
}

const anyIn = (counts: Record<string, number>): boolean => Object.values(counts).some(Boolean);

/** What must not be missed by an owner who does not scroll. */
function Warning({ preview: { faults, remarks } }: Pick<Props, 'preview'>): ReactNode {
  const { t } = useTranslation();
  const warnings = [
    faults.length > 0 && t('importing.leftOut', { count: faults.length }),
    remarks.some(({ theirs }) => theirs !== undefined) && t('importing.amountsDiffer'),
  ].filter(Boolean);
  return warnings.length > 0 && <Banner tone="amber" message={warnings.join(' ')} />;
}

function Decision({ preview, problem, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const { proUnlocked } = useEntitlement();
  const left = trialOrdersLeft(useLive(queries.localState).data?.ordersCreatedCount ?? 0);
  const { added } = preview;
  const answered = isAnswered(preview, true);

  return (
    <Footer>
      {problem !== undefined && <Banner tone="red" message={problem} />}
      {proUnlocked || added.orders <= left ? (
        <>
          {answered ? (
            <Warning preview={preview} />
          ) : (
            <Text variant="caption" ink="muted" centered>
              {t('importing.answerFirst')}
            </Text>
          )}
          <Button
            label={t('importing.start')}
            disabled={!answered || !anyIn(added)}
            onPress={() => actions.write(true)}
          />
        </>
      ) : (
        <>
          <Banner tone="amber" glyph="gift" message={t('importing.overTrial', { left })} />
          <Button label={t('trial.getPro')} onPress={() => router.navigate('/purchases')} />
          {added.customers + added.items > 0 && (
            <Button
              label={t('importing.withoutOrders')}
              look="tinted"
              disabled={!isAnswered(preview, false)}
              onPress={() => actions.write(false)}
            />
          )}
        </>
      )}
    </Footer>
  );
}

export function ImportReview({ preview, problem, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const { added, known, money } = preview;
  const addFile = { label: t('importing.addFile'), onPress: actions.addFile };
  return (
    <>
      <ScrollBody>
        <SheetList tables={preview.tables} onChange={(tables) => actions.revise({ tables })} />
        {isPartOfExport(preview.tables) && (
          <View style={layout.closeStack}>
            <Banner tone="amber" message={t('importing.partOfExport')} />
            <Button {...addFile} look="tinted" />
          </View>
        )}
        {anyIn(known) && !anyIn(added) && (
          <Banner tone="green" glyph="checkmark-circle" message={t('importing.nothingNew')} />
        )}
        <QuestionCard preview={preview} onChange={(answers) => actions.revise({ answers })} />
        <RecordCounts title={t('importing.toAdd')} added={added} known={known}>
          {added.orders > 0 && (
            <FigureCard label={t('dashboard.orderValue')} amount={money.value} tone="brand">
              {isAnswered(preview, true) && (
                <>
                  <Divider />
                  <AmountLine label={t('money.paid')} amount={money.paid} />
                  <AmountLine
                    label={t('money.balance')}
                    amount={money.owed}
                    ink={money.owed ? 'amber' : undefined}
                    strong
                  />
                </>
              )}
            </FigureCard>
          )}
        </RecordCounts>
        <FindingList list="faults" preview={preview} />
        <FindingList list="remarks" preview={preview} />
        <View>
          <Button {...addFile} look="plain" />
          <Button label={t('importing.replaceFile')} look="plain" onPress={actions.chooseFile} />
        </View>
      </ScrollBody>
      <Decision preview={preview} problem={problem} actions={actions} />
    </>
  );
}
