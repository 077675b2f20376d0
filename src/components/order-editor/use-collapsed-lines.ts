import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useShop } from '@/hooks/use-shop';
import { summariseDraftLine, type LineSummary } from '@/lib/line-summaries';
import type { OrderDraft } from '@/lib/order-draft';

/** By field id. A line without a summary is expanded. */
type LineSummaries = Record<string, LineSummary | null>;

/** One card of the editor: an expanded line, or consecutive collapsed lines. */
type LineGroup =
  | { kind: 'expanded'; id: string; index: number }
  | { kind: 'collapsed'; id: string; lines: { id: string; index: number; summary: LineSummary }[] };

interface CollapsedLines {
  lineGroups: LineGroup[];
  collapseCompleteLines(): void;
  expandLine(fieldId: string): void;
}

// Each expanded line mounts three native text inputs and fills a third of the screen.
const MAX_EXPANDED_LINE_COUNT = 5;

function groupLines(fields: readonly { id: string }[], summaries: LineSummaries): LineGroup[] {
  const groups: LineGroup[] = [];
  for (const [index, { id }] of fields.entries()) {
    const summary = summaries[id];
    const lastGroup = groups.at(-1);
    if (!summary) groups.push({ kind: 'expanded', id, index });
    else if (lastGroup?.kind === 'collapsed') lastGroup.lines.push({ id, index, summary });
    else groups.push({ kind: 'collapsed', id, lines: [{ id, index, summary }] });
  }
  return groups;
}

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
    lineGroups: groupLines(fields, summaries),
    collapseCompleteLines: () => setSummaries(summariseLines()),
    expandLine: (fieldId) => setSummaries((previous) => ({ ...previous, [fieldId]: null })),
  };
}
