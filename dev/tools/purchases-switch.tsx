import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Labelled } from '@/components/ui/field';
import { useQuestion } from '@/components/ui/question';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/contract/api';
import { readSyncState } from '@/db/repos/sync-state';
import { useServices } from '@/hooks/use-services';
import { NO_PLAN } from '@/lib/entitlement';
import { notePlan, useEntitlement } from '@/stores/entitlement';
import { useUnfinishedOrder } from '@/stores/unfinished-order';
import type { ReactNode } from 'react';

import { aYearFromNow } from '../purchases/local-purchases';
import { OUTCOMES, useTestStore } from '../purchases/test-store';
import { TEST_LOGINS, TEST_PASSWORD } from '../server/test-logins';
import { eraseShop } from '../shops/erase';

const aMinuteAgo = (): number => Date.now() - 60_000;

export function PurchasesSwitch(): ReactNode {
  const { book, cloud } = useServices();
  const { ask, dialog } = useQuestion();
  const { proUnlocked, cloudActive } = useEntitlement();
  const { nextPurchase } = useTestStore();

  async function force(plan: Partial<Plan>): Promise<void> {
    const { userId } = await book.read(readSyncState);
    useTestStore.setState(({ forced }) => ({
      ...plan,
      awaitsRestore: false,
      forced: userId ? { ...forced, ...plan } : {},
    }));
    notePlan('store', useTestStore.getState());
    if (userId) await cloud?.checkAccount().catch(console.warn);
    else notePlan('account', NO_PLAN);
  }

  async function reinstall(): Promise<void> {
    const body = 'Records, sign-in and the known plan go. The test store remembers its sales.';
    if (!(await ask({ title: 'Reinstall?', body, yes: 'Reinstall', destructive: true }))) return;
    await cloud?.signOut();
    notePlan('store', NO_PLAN);
    notePlan('account', NO_PLAN);
    useUnfinishedOrder.setState({ order: null });
    useTestStore.setState({ awaitsRestore: true });
    await book.write(eraseShop);
  }

  return (
    <Card>
      <Checkbox
        label="Pro unlocked"
        checked={proUnlocked}
        onChange={(granted) => force({ proUnlocked: granted })}
      />
      <Checkbox
        label="Cloud plan"
        checked={cloudActive}
        onChange={(granted) => force({ cloudExpiresAt: granted ? aYearFromNow() : null })}
      />
      <Button
        label="Expire the Cloud plan"
        look="tinted"
        disabled={!cloudActive}
        onPress={() => force({ cloudExpiresAt: aMinuteAgo() })}
      />
      <Labelled label="The next purchase">
        <Segments
          label="The next purchase"
          options={OUTCOMES}
          nameOf={String}
          value={nextPurchase}
          onChange={(outcome) => useTestStore.setState({ nextPurchase: outcome })}
        />
      </Labelled>
      <Button label="Simulate a reinstall" look="tinted" tone="red" onPress={reinstall} />
      <Divider />
      <Text selectable variant="caption" ink="muted">
        {`Test logins: ${Object.keys(TEST_LOGINS).join(', ')}. Password: ${TEST_PASSWORD}`}
      </Text>
      {dialog}
    </Card>
  );
}
