import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useShop } from '@/hooks/use-shop';
import { summariseDraftLine, type LineSummary } from '@/lib/line-summaries';
import type { OrderDraft } from '@/lib/order-draft';

/** By field id. A line without a summary is expanded. */
type LineSummaries = Record<string, LineSummary | null>;

interface CollapsedLines {
  summaries: LineSummaries;
  collapseCompleteLines(): void;
  expandLine(fieldId: string): void;
}

// Each expanded line mounts three native text inputs and fills a third of the screen.
const MAX_EXPANDED_LINE_COUNT = 5;

/** Lines collapse only on mount and on request, so none collapses while the owner types in it. */
export function useCollapsedLines(fields: readonly { id: string }[]): CollapsedLines {
  const { currency } = useShop().format;
  const { getValues } = useFormContext<OrderDraft>();

  function summariseLines(): LineSummaries {
    if (fields.length <= MAX_EXPANDED_LINE_COUNT) return {};
    return Object.fromEntries(
      fields.map(({ id }, index) => [
        id,
        summariseDraftLine(getValues(`lines.${index}`), currency),
      ]),
    );
  }

  const [summaries, setSummaries] = useState(summariseLines);
  return {
    summaries,
    collapseCompleteLines: () => setSummaries(summariseLines()),
    expandLine: (fieldId) => setSummaries((previous) => ({ ...previous, [fieldId]: null })),
  };
}
