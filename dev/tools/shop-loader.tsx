import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { useQuestion } from '@/components/ui/question';
import { orderCount } from '@/db/repos/order-lists';
import { useServices } from '@/hooks/use-services';
import { NO_PLAN } from '@/lib/entitlement';
import { notePlan } from '@/stores/entitlement';
import { useUnfinishedOrder } from '@/stores/unfinished-order';
import { useState, type ReactNode } from 'react';

import { CatalogueFiller } from './catalogue-filler';
import { useTestStore } from '../purchases/test-store';
import { eraseShop } from '../shops/erase';
import { DEMO_SHOP, generateShop, shopOfSize, type ShopPlan } from '../shops/generate';

export function ShopLoader(): ReactNode {
  const { book, cloud } = useServices();
  const { ask, dialog } = useQuestion();
  const [size, setSize] = useState('10000');
  const [seed, setSeed] = useState('1');
  const [status, setStatus] = useState({ busy: false, message: '' });
  const validPlan = /^[1-9]\d*$/.test(size) && /^\d+$/.test(seed);

  /** Without a plan, leaves the app as after a fresh install. */
  async function replaceShop(plan?: ShopPlan): Promise<void> {
    const question = {
      title: 'Erase this shop?',
      body: 'Every record goes.',
      yes: 'Erase',
      destructive: true,
    };
    if ((await book.read(orderCount)) > 0 && !(await ask(question))) return;

    const progress = (done: number): void => setStatus({ busy: true, message: `${done} orders…` });
    progress(0);
    await cloud?.signOut();
    const message = await book
      .write(async (tx) => {
        await eraseShop(tx);
        if (plan) await generateShop(tx, plan, progress);
      })
      .then(() => `Loaded ${plan?.orders ?? 0} orders`, String);
    useUnfinishedOrder.setState({ order: null });
    useTestStore.setState({ proUnlocked: plan !== undefined, awaitsRestore: false });
    notePlan('account', NO_PLAN);
    notePlan('store', useTestStore.getState());
    setStatus({ busy: false, message });
  }

  const button = { look: 'tinted', disabled: status.busy } as const;
  return (
    <Card>
      {status.message !== '' && <Banner tone="blue" glyph="server" message={status.message} />}
      <Button {...button} label="Load the demo shop" onPress={() => replaceShop(DEMO_SHOP)} />
      <Divider />
      <Field label="Number of orders" inputMode="numeric" value={size} onChangeText={setSize} />
      <Field label="Seed" inputMode="numeric" value={seed} onChangeText={setSeed} />
      <Button
        {...button}
        label="Generate a shop"
        disabled={status.busy || !validPlan}
        onPress={() => replaceShop(shopOfSize(Number(size), Number(seed)))}
      />
      <CatalogueFiller />
      <Divider />
      <Button {...button} tone="red" label="Erase everything" onPress={() => replaceShop()} />
      {dialog}
    </Card>
  );
}
