import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { markMilestone } from '@/db/repos/milestones';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';

export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const { book } = useServices();
  const isDue = useLive(queries.backupDue, useShop().today).data;
  if (!isDue) return null;

  const postponeBackup = (): void =>
    void book.write((tx) => markMilestone(tx, 'backupPutOff')).catch(console.warn);
  return (
    <Card>
      <View style={layout.line}>
        <IconTile glyph="shield-outline" tone="neutral" />
        <Text variant="caption" ink="neutral">
          {t('exporting.prompt')}
        </Text>
      </View>
      <View style={[layout.flow, styles.actions]}>
        <Button
          label={t('exporting.notNow')}
          look="plain"
          tone="neutral"
          small
          onPress={postponeBackup}
        />
        <Button
          label={t('exporting.backUp')}
          look="tinted"
          small
          onPress={() => router.navigate('/export')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
