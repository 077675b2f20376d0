import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Section } from '@/components/ui/section';
import { useEntitlement } from '@/stores/entitlement';
import type { ReactNode } from 'react';

import { useFaults } from './faults';
import { ReceiptSwitches } from './receipt-switches';
import { ShopLoader } from './shop-loader';

export function DeveloperTools(): ReactNode {
  const entitlement = useEntitlement();
  const faults = useFaults();
  return (
    <>
      <Section title="Sample shops">
        <ShopLoader />
      </Section>
      <Section title="Switches">
        <Card>
          <Checkbox
            label="Pro unlocked"
            checked={entitlement.proUnlocked}
            onChange={(proUnlocked) => useEntitlement.setState({ proUnlocked })}
          />
          <Checkbox
            label="The next save fails"
            hint="As on a full disk"
            checked={faults.nextWriteFails}
            onChange={(nextWriteFails) => useFaults.setState({ nextWriteFails })}
          />
          <ReceiptSwitches />
        </Card>
      </Section>
    </>
  );
}
