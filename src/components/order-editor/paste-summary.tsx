import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type Glyph } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';
import type { Filling } from '@/lib/message/fill-draft';

interface Props {
  filling: Filling;
  onUndo(): void;
}

/** What a paste filled in, most of which is further down than the screen shows. */
export function PasteSummary({ filling, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { changes, added, cautions } = filling;
  const lines = added.map(
    ({ item, qty }) => `${qty === null ? '?' : format.quantity(qty, item.unit)} × ${item.name}`,
  );
  const facts: [Glyph, string | null | undefined][] = [
    ['person-outline', [changes.name, changes.phone].filter(Boolean).join(' · ')],
    ['location-outline', changes.address],
    ['pricetag-outline', lines.join('\n')],
    ['calendar-outline', changes.dueDate && format.due(changes.dueDate, today)],
  ];
  const title = t(facts.some(([, text]) => text) ? 'paste.filled' : 'paste.nothingFilled');

  return (
    <Card role="region" aria-label={title} aria-live="polite" style={styles.card}>
      <View style={layout.line}>
        <Text variant="strong" style={layout.fill}>
          {title}
        </Text>
        <Button label={t('common.undo')} look="plain" small onPress={onUndo} style={styles.undo} />
      </View>
      {facts.map(
        ([glyph, text]) =>
          !!text && (
            <View key={glyph} style={styles.fact}>
              <Icon glyph={glyph} ink="brand" />
              <Text>{text}</Text>
            </View>
          ),
      )}
      {cautions.map((caution) => (
        <Banner key={caution} tone="amber" message={t(`paste.${caution}`)} />
      ))}
      {!cautions.includes('shortened') && (
        <Text variant="caption" ink="muted">
          {t('paste.inNotes')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, gap: SPACE.sm },
  undo: { marginEnd: -SPACE.md },
  fact: { flexDirection: 'row', gap: SPACE.md },
});
