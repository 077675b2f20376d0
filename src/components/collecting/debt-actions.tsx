import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import type { Debtor } from '@/db/repos/debts';

import { LumpSumSheet } from './lump-sum-sheet';
import { RemindButton } from './remind-button';

/** What to do about a customer's balance. */
export function DebtActions({ debtor }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();
  const [collecting, setCollecting] = useState(false);
  return (
    <View style={layout.flow}>
      <Button
        label={t('dashboard.collect')}
        glyph="cash"
        look="tinted"
        style={layout.grow}
        onPress={() => setCollecting(true)}
      />
      <RemindButton customerId={debtor.id} style={layout.grow} />
      {collecting && <LumpSumSheet debtor={debtor} onClose={() => setCollecting(false)} />}
    </View>
  );
}
