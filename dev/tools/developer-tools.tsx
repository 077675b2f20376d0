import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Section } from '@/components/ui/section';
import type { ReactNode } from 'react';

import { useFaults } from './faults';
import { PhoneSettings } from './phone-settings';
import { PurchasesSwitch } from './purchases-switch';
import { ReceiptSwitches } from './receipt-switches';
import { ShopLoader } from './shop-loader';

export function DeveloperTools(): ReactNode {
  const faults = useFaults();
  if (faults.toolsCrash) throw new Error('Developer tools was told to crash');
  return (
    <>
      <Section title="Sample shops">
        <ShopLoader />
      </Section>
      <Section title="Purchases and accounts">
        <PurchasesSwitch />
      </Section>
      <Section title="Switches">
        <Card>
          <Checkbox
            label="The next save fails"
            hint="As on a full disk"
            checked={faults.nextWriteFails}
            onChange={(nextWriteFails) => useFaults.setState({ nextWriteFails })}
          />
          <Checkbox
            label="Reading fails"
            checked={faults.readsFail}
            onChange={(readsFail) => useFaults.setState({ readsFail })}
          />
          <Checkbox
            label="This screen crashes"
            hint="Until the app is opened again"
            checked={false}
            onChange={(toolsCrash) => useFaults.setState({ toolsCrash })}
          />
          <ReceiptSwitches />
        </Card>
      </Section>
      <PhoneSettings />
    </>
  );
}
