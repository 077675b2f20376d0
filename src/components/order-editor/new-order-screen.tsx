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
import type { NewOrderParams, NewOrderSources } from '@/db/repos/new-order-sources';
import { readToRepeat } from '@/db/repos/order-detail';
import { placeOrder } from '@/db/repos/orders';
import { queries } from '@/hooks/queries';
import { usePrefetchedSnapshot } from '@/hooks/use-live';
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
import { useSavedDraftRedirect } from './use-saved-draft-redirect';

/** Null for a blank order. */
function createRequestedDraft(sources: NewOrderSources, currency: Currency): OrderDraft | null {
  if (sources.orderToRepeat) return draftToRepeat(sources.orderToRepeat, currency);
  return sources.customer ? blankDraft(sources.customer) : null;
}

const keepUnfinished = (order: UnfinishedOrder | null): void =>
  void useUnfinishedOrder.setState({ order });

/** Every way to a new order comes through here, so this is where the trial ends. */
export function NewOrderScreen(): ReactNode {
  const { repeat, customer } = useLocalSearchParams<NewOrderParams>();
  const { currency } = useShop().format;
  const { proUnlocked } = useEntitlement();
  const [unfinished] = useState(() => useUnfinishedOrder.getState().order);
  const answer = usePrefetchedSnapshot(
    queries.newOrderSources,
    { repeat, customer },
    unfinished?.id,
  );
  return (
    <Loaded answer={answer}>
      {(sources) =>
        mayCreateOrder(sources.ordersCreatedCount, proUnlocked) ? (
          <NewOrder
            unfinished={sources.isDraftSaved ? null : unfinished}
            requestedDraft={createRequestedDraft(sources, currency)}
          />
        ) : (
          <Paywall />
        )
      }
    </Loaded>
  );
}

interface Props {
  unfinished: UnfinishedOrder | null;
  requestedDraft: OrderDraft | null;
}

function NewOrder({ unfinished, requestedDraft }: Props): ReactNode {
  const { t } = useTranslation();
  const { book, device, prefetcher } = useServices();
  const { currency } = useShop().format;
  const { mayDiscard, dialog } = useDiscardQuestion();
  const [order, setOrder] = useState(
    () => unfinished ?? { id: device.newId(), draft: requestedDraft ?? blankDraft() },
  );
  const [rival, setRival] = useState(unfinished && requestedDraft);
  const { id } = order;
  useSavedDraftRedirect(id);
  const saving = useCarefulSave(rebaseNewOrder, (tx, entry) =>
    placeOrder(tx, id, entry, currentEntitlement()),
  );

  function begin(draft: OrderDraft): void {
    const next = { id: device.newId(), draft };
    keepUnfinished(isBlankDraft(draft) ? null : next);
    setOrder(next);
    setRival(null);
  }

  async function repeatOrder(orderId: string): Promise<void> {
    const orderToRepeat = await book.read((db) => readToRepeat(db, orderId));
    if (orderToRepeat) begin(draftToRepeat(orderToRepeat, currency));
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
      {isBlankDraft(order.draft) && <RecentOrders onRepeat={repeatOrder} />}
      {dialog}
      {saving.dialog}
    </OrderEditor>
  );
}
