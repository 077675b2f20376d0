import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { layout } from '@/components/ui/layout';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ReturnableType } from '@/db/repos/bring-back';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { searchKey } from '@/lib/search-key';
import type { BackupSurvey } from '@/transfer/backup-survey';

const KINDS = [
  { type: 'order', title: 'shell.orders', counted: 'orders.count' },
  { type: 'payment', title: 'payments.title', counted: 'payments.count' },
  { type: 'customer', title: 'shell.customers', counted: 'customers.count' },
  { type: 'item', title: 'shell.items', counted: 'items.count' },
] as const;

function Contents({ survey }: { survey: BackupSurvey }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  return (
    <Card role="summary" aria-label={t('restore.holds')}>
      <View>
        <Text variant="headline">{survey.profile.name}</Text>
        <Text variant="caption" ink="muted">
          {t('restore.madeOn', { day: format.day(dayOf(survey.madeAt)) })}
        </Text>
      </View>
      <Divider />
      {KINDS.map(({ type, title }) => (
        <View key={type} accessible style={[layout.line, layout.apart]}>
          <Text ink="neutral">{t(title)}</Text>
          <Text variant="strong">{format.count(survey.counts[type])}</Text>
        </View>
      ))}
    </Card>
  );
}

function Effect({ survey }: { survey: BackupSurvey }): ReactNode {
  const { t } = useTranslation();
  const ours = useShop().profile?.name ?? '';
  const hasOrders = Boolean(useLive(queries.orderCount).data);
  if (!survey.hasNews) {
    return <Banner tone="green" glyph="checkmark-circle" message={t('restore.nothingNew')} />;
  }
  // Two shops' records cannot be parted again.
  if (hasOrders && searchKey(ours) !== searchKey(survey.profile.name)) {
    return <Banner tone="amber" message={t('restore.otherName', { ours })} />;
  }
  return <Banner tone="brand" glyph="shield-checkmark" message={t('restore.merges')} />;
}

interface Props {
  survey: BackupSurvey;
  problem: string | undefined;
  onChooseAnother(): void;
  onRestore(returning: ReturnableType[]): void;
}

export function BackupReview({ survey, problem, onChooseAnother, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const [returning, setReturning] = useState<ReturnableType[]>([]);
  const deletedKinds = KINDS.filter(({ type }) => survey.deletedSince[type].length > 0);
  const toggle = (type: ReturnableType, wanted: boolean): void =>
    setReturning(wanted ? [...returning, type] : returning.filter((other) => other !== type));

  return (
    <>
      <ScrollBody>
        {/* First, so that a warning is visible above the pinned Restore button without scrolling. */}
        {(survey.hasNews || deletedKinds.length === 0) && <Effect survey={survey} />}
        <Section title={t('restore.holds')}>
          <Contents survey={survey} />
        </Section>
        {deletedKinds.length > 0 && (
          <Section title={t('restore.deletedSince')}>
            <Card>
              {deletedKinds.map(({ type, counted }) => (
                <Checkbox
                  key={type}
                  label={t('restore.bringBack', {
                    what: t(counted, { count: survey.deletedSince[type].length }),
                  })}
                  checked={returning.includes(type)}
                  onChange={(wanted) => toggle(type, wanted)}
                />
              ))}
            </Card>
          </Section>
        )}
        <Button label={t('restore.chooseAnother')} look="plain" onPress={onChooseAnother} />
      </ScrollBody>
      <Footer>
        {problem !== undefined && <Banner tone="red" message={problem} />}
        <Button
          label={t('restore.restore')}
          disabled={!survey.hasNews && returning.length === 0}
          onPress={() => onRestore(returning)}
        />
      </Footer>
    </>
  );
}
