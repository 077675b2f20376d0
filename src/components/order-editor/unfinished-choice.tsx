import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { Button } from '@/components/ui/button';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { useShop } from '@/hooks/use-shop';
import type { OrderDraft } from '@/lib/order-draft';
import { draftTotals } from '@/lib/order-entry';

interface Props {
  draft: OrderDraft;
  onContinue(): void;
  onDiscard(): void;
}

/** Asked when Repeat, or a customer's New order, would take the place of a draft. */
export function UnfinishedChoice({ draft, onContinue, onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const total = format.money(draftTotals(draft, format.currency).total);
  const summary = [draft.name, draft.lines[0]?.name, total].filter(Boolean).join(' · ');
  return (
    <Screen>
      <Header title={t('orders.new')} />
      <ScrollBody>
        <BlankState
          glyph="create-outline"
          tone="amber"
          title={t('editor.unfinishedTitle')}
          body={t('editor.unfinishedBody', { summary })}
          action={{ label: t('editor.continueUnfinished'), onPress: onContinue }}
        >
          <Button
            label={t('editor.discardUnfinished')}
            look="plain"
            tone="red"
            onPress={onDiscard}
          />
        </BlankState>
      </ScrollBody>
    </Screen>
  );
}
