import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { recordById } from '@/db/record-tables';
import { useServices } from '@/hooks/use-services';

/**
 * A second editor can save the same draft while this one is covered. `placeOrder` ignores an
 * `orderId` that exists, so this editor is replaced by the saved order when it regains focus.
 */
export function useSavedDraftRedirect(orderId: string): void {
  const { book } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    async function redirectIfSaved(): Promise<void> {
      const savedOrder = await book.read((db) => recordById(db, 'order', orderId));
      if (savedOrder) router.replace(`/orders/${orderId}`);
    }
    if (isFocused) redirectIfSaved().catch(console.warn);
  }, [book, isFocused, orderId]);
}
