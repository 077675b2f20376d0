import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Refusal } from '@/contract/problems';
import { PurchaseError, type Entitlement, type ProductId } from '@/contract/purchases';
import { useErrand } from '@/hooks/use-errand';
import { useServices } from '@/hooks/use-services';
import { useOnline } from '@/stores/connection';
import { currentEntitlement, notePlan } from '@/stores/entitlement';
import { showNotice } from '@/stores/notice';

type Errand = ReturnType<typeof useErrand>;

/** Keeps the store's answer. Resolves to false when the owner backs out, which needs no message. */
async function heardFromStore(answer: Promise<Entitlement>): Promise<boolean> {
  try {
    notePlan('store', await answer);
    return true;
  } catch (error) {
    const code = error instanceof PurchaseError ? error.code : 'purchaseFailed';
    if (code === 'cancelled') return false;
    throw new Refusal(code);
  }
}

/** Undefined until the store has said, which it cannot while the phone is offline. */
export function usePrice(product: ProductId): string | undefined {
  const { purchases } = useServices();
  const { data } = useQuery({
    queryKey: ['products'],
    queryFn: purchases ? () => purchases.getProducts() : skipToken,
    enabled: useOnline(),
  });
  return data?.find(({ id }) => id === product)?.price;
}

export function useBuying(product: ProductId): Errand {
  const { t } = useTranslation();
  const { cloud, device, purchases } = useServices();
  return useErrand(async () => {
    const answer = product === 'pro' ? purchases?.buyProUnlock() : purchases?.buyCloudPlan();
    if (!answer || !(await heardFromStore(answer))) return;
    device.haptics.success();
    showNotice({ message: t(`purchases.${product}Bought`) });
    // The store tells the server. Asking the server now restarts a sync that lacked the plan.
    cloud?.checkAccount().catch(() => undefined);
  });
}

/** Asks the store and the account. Either one can bring a purchase back. */
export function useRestoring(): Errand {
  const { t } = useTranslation();
  const { cloud, purchases } = useServices();
  return useErrand(async () => {
    const [store, account] = await Promise.allSettled([
      purchases && heardFromStore(purchases.restore()),
      cloud?.checkAccount(),
    ]);
    if (store.status === 'rejected') throw store.reason;
    if (store.value === false) return;

    const { proUnlocked, cloudActive } = currentEntitlement();
    const found = proUnlocked || cloudActive;
    if (account.status === 'rejected' && !(found && store.value)) throw account.reason;
    showNotice({ message: t(found ? 'purchases.restored' : 'purchases.nothingToRestore') });
  });
}
