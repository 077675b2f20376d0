import { useEffect, useEffectEvent, useReducer, type ReactNode } from 'react';
import { set, useForm, type Resolver } from 'react-hook-form';

import { AfterFirstFrame } from '@/components/ui/after-first-frame';
import { FormScreen } from '@/components/ui/form-screen';
import { useShop } from '@/hooks/use-shop';
import { WHOLE_FORM } from '@/hooks/use-submit';
import type { Currency } from '@/lib/currency';
import type { OrderDraft } from '@/lib/order-draft';
import { readDraft, type OrderEntry } from '@/lib/order-entry';

import { ChargesSection } from './charges-section';
import { CustomerCard } from './customer-card';
import { DetailsSection } from './details-section';
import { LinesSection } from './lines-section';
import { PasteMessage } from './paste-message';
import { RunningTotal } from './running-total';

function resolverFor(currency: Currency): Resolver<OrderDraft, unknown, OrderEntry> {
  return (draft) => {
    const reading = readDraft(draft, currency);
    if (!reading.problems) return { values: reading.entry, errors: {} };
    const errors = {};
    for (const { code, field = WHOLE_FORM } of reading.problems) {
      set(errors, field, { type: code, message: code });
    }
    return { values: {}, errors };
  };
}

interface Props {
  title: string;
  initial: OrderDraft;
  /** Given for a stored order. */
  paid?: number;
  /** Keeps the draft as it is typed, which makes leaving safe. */
  onDraft?(draft: OrderDraft): void;
  onSave(entry: OrderEntry): Promise<void | false>;
  onDone?(): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function OrderEditor({ initial, paid, onDraft, children, ...screen }: Props): ReactNode {
  const { currency } = useShop().format;
  const form = useForm({ defaultValues: initial, resolver: resolverFor(currency) });
  // Lines that a paste replaces start afresh, without the blank line's offers.
  const [linesKey, renewLines] = useReducer((key: number) => key + 1, 0);

  const changed = useEffectEvent((draft: OrderDraft, hasProblems: boolean) => {
    onDraft?.(draft);
    // Changing one field, say a price, can put right another, such as the discount.
    if (hasProblems) void form.trigger();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, errors = {} }) => changed(values, Object.keys(errors).length > 0),
      }),
    [form],
  );

  return (
    <FormScreen {...screen} form={form} summary={<RunningTotal />} leavesFreely={!!onDraft}>
      <PasteMessage onNewLines={renewLines} />
      {children}
      <CustomerCard />
      <LinesSection key={linesKey} />
      <AfterFirstFrame>
        <ChargesSection paid={paid} />
        <DetailsSection />
      </AfterFirstFrame>
    </FormScreen>
  );
}
