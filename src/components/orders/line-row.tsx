import type { ReactNode } from 'react';

import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { useShop } from '@/hooks/use-shop';
import type { LineSummary } from '@/lib/line-summaries';

interface Props {
  line: LineSummary;
  /** Makes the row a button that expands into the line's fields. */
  onExpand?(): void;
}

export function LineRow({ line, onExpand }: Props): ReactNode {
  const { format } = useShop();
  return (
    <Row
      title={line.name}
      caption={`${format.quantity(line.qty, line.unit)} × ${format.money(line.unitPrice)}`}
      figure={<Money amount={line.amount} variant="body" />}
      endGlyph={onExpand ? 'chevron-down' : undefined}
      aria-expanded={onExpand ? false : undefined}
      onPress={onExpand}
    />
  );
}
