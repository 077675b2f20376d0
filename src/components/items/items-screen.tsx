import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { DirectoryTab } from '@/components/ui/directory-tab';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import type { Item } from '@/contract/records';
import { queries } from '@/hooks/queries';

export function ItemsScreen(): ReactNode {
  return (
    <DirectoryTab
      subject="items"
      glyph="pricetags-outline"
      countQuery={queries.itemCount}
      pageQuery={queries.items}
      renderRow={(item) => <ItemRow item={item} />}
      onAdd={() => router.navigate('/items/new')}
    />
  );
}

function ItemRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      glyph="pricetag"
      tone={item.active ? 'violet' : 'neutral'}
      title={item.name}
      caption={item.unit && t('items.perUnit', { unit: item.unit })}
      figure={<Money amount={item.defaultPrice} />}
      captionFigure={!item.active && <Badge label={t('items.inactive')} tone="neutral" />}
      onPress={() => router.navigate(`/items/${item.id}`)}
    />
  );
}
