import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MethodField } from '@/components/payments/method-field';
import { AmountLine } from '@/components/ui/amount-line';
import { Card } from '@/components/ui/card';
import { Affix, AmountField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { useShop } from '@/hooks/use-shop';
import type { OrderDraft } from '@/lib/order-draft';
import { isPercentDiscount } from '@/lib/order-entry';

import { useDraftTotals } from './running-total';

const DISCOUNT_KINDS = ['amount', 'percent'] as const;

/** A stored order shows what has been `paid`; a new one takes an advance. */
export function ChargesSection({ paid }: { paid?: number }): ReactNode {
  const { t } = useTranslation();
  const advance = useWatch<OrderDraft, 'advance'>({ name: 'advance' });
  return (
    <Section title={t('editor.charges')}>
      <Card>
        <DiscountField />
        <AmountField name="deliveryFee" label={t('money.deliveryFee')} placeholder="0" />
        {paid === undefined ? (
          <AmountField name="advance" label={t('editor.advance')} placeholder="0" />
        ) : (
          <AmountLine label={t('money.paid')} amount={paid} />
        )}
        {advance.trim() !== '' && <MethodField name="advanceMethod" />}
      </Card>
    </Section>
  );
}

function DiscountField(): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { control, setValue } = useFormContext<OrderDraft>();
  const [discount, discountIsPercent] = useWatch({
    control,
    name: ['discount', 'discountIsPercent'],
  });
  const off = useDraftTotals().discount;
  const isPercent = isPercentDiscount({ discount, discountIsPercent });

  function switchTo(kind: (typeof DISCOUNT_KINDS)[number]): void {
    setValue('discount', discount.replaceAll('%', ''));
    setValue('discountIsPercent', kind === 'percent', { shouldDirty: true });
  }

  return (
    <AmountField
      name="discount"
      label={t('money.discount')}
      placeholder="0"
      before={<Affix>{isPercent ? '%' : format.symbol}</Affix>}
      hint={
        isPercent && off > 0 ? t('editor.discountOff', { amount: format.money(off) }) : undefined
      }
      beside={
        <Segments
          label={t('editor.discountAs')}
          options={DISCOUNT_KINDS}
          nameOf={(kind) => (kind === 'percent' ? '%' : format.symbol)}
          value={isPercent ? 'percent' : 'amount'}
          onChange={switchTo}
        />
      }
    />
  );
}
