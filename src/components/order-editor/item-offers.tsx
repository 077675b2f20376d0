import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Chip, Strip } from '@/components/ui/chip';
import type { Item } from '@/contract/records';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { searchKey } from '@/lib/search-key';

interface Props {
  typed: string;
  onPick(item: Item): void;
  /** The owner typed a saved item's whole name. */
  onRecognise(item: Item): void;
}

export function ItemOffers({ typed, onPick, onRecognise }: Props): ReactNode {
  const { format } = useShop();
  const items = useLive(queries.suggestedItems, typed).data ?? [];

  const named = items.find((item) => searchKey(item.name) === searchKey(typed));
  const recognise = useEffectEvent(onRecognise);
  useEffect(() => {
    if (named) recognise(named);
  }, [named, typed]);

  if (items.length === 0) return null;
  return (
    <Strip>
      {items.map((item) => (
        <Chip
          key={item.id}
          label={item.name}
          caption={format.money(item.defaultPrice) + (item.unit ? ` / ${item.unit}` : '')}
          onPress={() => onPick(item)}
        />
      ))}
    </Strip>
  );
}
