import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Paywall } from '@/components/trial/paywall';
import { Banner } from '@/components/ui/banner';
import { Loaded } from '@/components/ui/loaded';
import { useDiscardQuestion } from '@/components/ui/question';
import { Refusal } from '@/contract/problems';
import { rebaseNewOrder } from '@/db/rebase-order';
import { recordById } from '@/db/record-tables';
import { readCustomer } from '@/db/repos/customers';
import { readToRepeat } from '@/db/repos/order-detail';
import { placeOrder } from '@/db/repos/orders';
import type { Db } from '@/db/sql';
import { readLocalState } from '@/db/transaction';
import { queries } from '@/hooks/queries';
import { useReadAhead, useSnapshot } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import type { Currency } from '@/lib/currency';
import { blankDraft, draftToRepeat, isBlankDraft, type OrderDraft } from '@/lib/order-draft';
import type { OrderEntry } from '@/lib/order-entry';
import { mayCreateOrder } from '@/lib/trial';
import { currentEntitlement, useEntitlement } from '@/stores/entitlement';
import { useUnfinishedOrder, type UnfinishedOrder } from '@/stores/unfinished-order';

import { OrderEditor } from './order-editor';
import { RecentOrders } from './recent-orders';
import { UnfinishedChoice } from './unfinished-choice';

/** The order to repeat, or the customer to order for. */
type Origin = { repeat?: string; customer?: string };

async function draftFrom(db: Db, origin: Origin, currency: Currency): Promise<OrderDraft | null> {
  const order = origin.repeat && (await readToRepeat(db, origin.repeat));
  if (order) return draftToRepeat(order, currency);
  const customer = origin.customer && (await readCustomer(db, origin.customer));
  return customer ? blankDraft(customer) : null;
}

/** An app killed between saving an order and dropping its draft leaves a draft that is finished. */
async function readUnfinished(db: Db): Promise<UnfinishedOrder | null> {
  const { order } = useUnfinishedOrder.getState();
  return order && !(await recordById(db, 'order', order.id)) ? order : null;
}

const keepUnfinished = (order: UnfinishedOrder | null): void =>
  void useUnfinishedOrder.setState({ order });

/** Every way to a new order comes through here, so this is where the trial ends. */
export function NewOrderScreen(): ReactNode {
  const origin = useLocalSearchParams<Origin>();
  const { currency } = useShop().format;
  const { proUnlocked } = useEntitlement();
  // These are read first, so the editor opens with its offers and nothing moves under the thumb.
  useReadAhead(queries.suggestedRepeats, undefined);
  useReadAhead(queries.suggestedCustomers, '');
  useReadAhead(queries.suggestedItems, '');
  const answer = useSnapshot(async (db) => ({
    created: (await readLocalState(db)).ordersCreatedCount,
    unfinished: await readUnfinished(db),
    asked: await draftFrom(db, origin, currency),
  }));
  return (
    <Loaded answer={answer}>
      {({ created, ...drafts }) =>
        mayCreateOrder(created, proUnlocked) ? <NewOrder {...drafts} /> : <Paywall />
      }
    </Loaded>
  );
}

interface Props {
  unfinished: UnfinishedOrder | null;
  asked: OrderDraft | null;
}

function NewOrder({ unfinished, asked }: Props): ReactNode {
  const { t } = useTranslation();
  const { book, device, prefetcher } = useServices();
  const { currency } = useShop().format;
  const { mayDiscard, dialog } = useDiscardQuestion();
  const [order, setOrder] = useState(
    () => unfinished ?? { id: device.newId(), draft: asked ?? blankDraft() },
  );
  const [rival, setRival] = useState(unfinished && asked);
  const { id } = order;
  const saving = useCarefulSave(rebaseNewOrder, (tx, entry) =>
    placeOrder(tx, id, entry, currentEntitlement()),
  );

  function begin(draft: OrderDraft): void {
    const next = { id: device.newId(), draft };
    keepUnfinished(isBlankDraft(draft) ? null : next);
    setOrder(next);
    setRival(null);
  }

  async function repeat(orderId: string): Promise<void> {
    const draft = await book.read((db) => draftFrom(db, { repeat: orderId }, currency));
    if (draft) begin(draft);
  }

  async function startOver(): Promise<void> {
    if (await mayDiscard()) begin(blankDraft());
  }

  async function save(entry: OrderEntry): Promise<void | false> {
    const result = await saving.save(entry).catch((error: unknown) => {
      // Another phone took the last free order meanwhile. The draft waits under the way to buy.
      if (error instanceof Refusal && error.code === 'trialEnded') router.navigate('/purchases');
      throw error;
    });
    if (result === false) return false;
    keepUnfinished(null);
    await prefetcher.prefetchOrder(id);
  }

  if (rival) {
    return (
      <UnfinishedChoice
        draft={order.draft}
        onContinue={() => setRival(null)}
        onDiscard={() => begin(rival)}
      />
    );
  }
  return (
    <OrderEditor
      key={id}
      title={t('orders.new')}
      initial={order.draft}
      onDraft={(draft) => keepUnfinished(isBlankDraft(draft) ? null : { id, draft })}
      onSave={save}
      onDone={() => router.replace(`/orders/${id}`)}
    >
      {order === unfinished && (
        <Banner
          tone="blue"
          glyph="create"
          message={t('editor.resumed')}
          action={{ label: t('editor.startOver'), onPress: startOver }}
        />
      )}
      {isBlankDraft(order.draft) && <RecentOrders onRepeat={repeat} />}
      {dialog}
      {saving.dialog}
    </OrderEditor>
  );
}
