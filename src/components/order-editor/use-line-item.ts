import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import type { Item } from '@/contract/records';
import { useShop } from '@/hooks/use-shop';
import type { OrderDraft } from '@/lib/order-draft';
import { amountText } from '@/lib/typed-number';

interface LineItem {
  pick(item: Item): void;
  /** The owner typed a saved item's whole name. */
  recognise(item: Item): void;
  /** The name was changed. */
  forget(): void;
  priceField: { onFocus(): void; onBlur(): void; onChangeText(): void };
}

/** Keeps a line's saved item, unit and price in step with the name that is typed. */
export function useLineItem(at: `lines.${number}`): LineItem {
  const { currency } = useShop().format;
  const { getValues, setValue } = useFormContext<OrderDraft>();
  /** The item that the price was for, unless the owner has typed a price since. */
  const pricedFor = useRef(getValues(`${at}.itemId`));
  /** The price that recognising a name replaced. */
  const replaced = useRef<string | null>(null);
  const typingPrice = useRef(false);

  const setPrice = (price: string): void =>
    setValue(`${at}.unitPrice`, price, { shouldDirty: true });

  function link(item: Item | null): void {
    setValue(`${at}.itemId`, item?.id ?? null);
    setValue(`${at}.unit`, item?.unit ?? null);
    setValue(`${at}.lastPrice`, null);
    replaced.current = null;
  }

  return {
    pick(item) {
      setValue(`${at}.name`, item.name, { shouldDirty: true });
      link(item);
      setPrice(amountText(item.defaultPrice, currency));
      pricedFor.current = item.id;
    },
    recognise(item) {
      if (getValues(`${at}.itemId`)) return;
      link(item);
      const price = getValues(`${at}.unitPrice`);
      const isAnothersPrice = !!pricedFor.current && pricedFor.current !== item.id;
      if (typingPrice.current || (price && !isAnothersPrice)) return;
      replaced.current = price;
      setPrice(amountText(item.defaultPrice, currency));
    },
    forget() {
      if (!getValues(`${at}.itemId`)) return;
      // "Cake" on the way to "Cake box" must not leave the cake's price behind.
      if (replaced.current !== null) setPrice(replaced.current);
      link(null);
    },
    priceField: {
      onFocus: () => void (typingPrice.current = true),
      onBlur: () => void (typingPrice.current = false),
      onChangeText() {
        pricedFor.current = null;
        replaced.current = null;
      },
    },
  };
}
