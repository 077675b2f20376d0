import type { OrderDraft } from '@/lib/order-draft';

import { keptStore } from './kept-store';

export interface UnfinishedOrder {
  /** The id that the order will have. */
  id: string;
  draft: OrderDraft;
}

/** The new order being typed, kept so that Back, a call or a flat battery loses none of it. */
export const useUnfinishedOrder = keptStore<{ order: UnfinishedOrder | null }>('unfinished-order', {
  order: null,
});
