import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { LineRow } from '@/components/orders/line-row';
import type { LineSummary } from '@/lib/line-summaries';
import type { OrderDraft } from '@/lib/order-draft';

interface Props {
  index: number;
  summary: LineSummary;
  onExpand(): void;
}

/** A complete line of a long order. It expands on a tap, or when one of its fields has an error. */
export function CollapsedLine({ index, summary, onExpand }: Props): ReactNode {
  const { errors } = useFormState<OrderDraft>({ name: `lines.${index}` });
  const hasError = errors.lines?.[index] !== undefined;
  const expandLine = useEffectEvent(onExpand);
  useEffect(() => {
    if (hasError) expandLine();
  }, [hasError]);

  return <LineRow line={summary} onExpand={onExpand} />;
}
