import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { SquareButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Affix, AmountField, FormCheckbox, FormField } from '@/components/ui/form-field';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { SPACE } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';
import { BLANK_LINE, type OrderDraft } from '@/lib/order-draft';
import { draftLineAmount } from '@/lib/order-entry';

import { ItemOffers } from './item-offers';
import { useLineItem } from './use-line-item';

interface Props {
  index: number;
  /** Saved items are offered under one line at a time. */
  offering: boolean;
  onOffer(index: number | null): void;
  onRemove?(index: number): void;
}

// A longer price does not fit beside the quantity at 320 wide with large text.
const MAX_INLINE_PRICE_LENGTH = 7;

export function LineCard({ index, offering, onOffer, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { control, setFocus } = useFormContext<OrderDraft>();
  const at = `lines.${index}` as const;
  // For a moment after a line is removed, its card outlives its value.
  const line = useWatch({ control, name: at }) ?? BLANK_LINE;
  const amount = draftLineAmount(line, format.currency);
  const item = useLineItem(at);
  const isLongPrice = line.unitPrice.length > MAX_INLINE_PRICE_LENGTH;

  return (
    <Card>
      <FormField
        name={`${at}.name`}
        label={t('editor.item')}
        placeholder={t('editor.itemHint')}
        returnKeyType="next"
        onFocus={() => onOffer(index)}
        onChangeText={() => {
          onOffer(index);
          item.forget();
        }}
        onSubmitEditing={() => setFocus(`${at}.qty`)}
        beside={
          onRemove && (
            <SquareButton
              label={t('editor.removeLine', { position: index + 1 })}
              glyph="trash-outline"
              tone="red"
              onPress={() => onRemove(index)}
            />
          )
        }
      />
      {offering && (
        <ItemOffers
          typed={line.name}
          onPick={(picked) => {
            item.pick(picked);
            onOffer(null);
          }}
          onRecognise={item.recognise}
        />
      )}
      <View style={styles.figures}>
        <FormField
          name={`${at}.qty`}
          label={t('editor.quantity')}
          inputMode="decimal"
          returnKeyType="next"
          selectTextOnFocus
          after={line.unit && <Affix>{line.unit}</Affix>}
          onSubmitEditing={() => setFocus(`${at}.unitPrice`)}
          style={styles.quantity}
        />
        <AmountField
          name={`${at}.unitPrice`}
          label={t('editor.unitPrice')}
          {...item.priceField}
          style={isLongPrice ? styles.longPrice : styles.price}
        />
      </View>
      {line.lastPrice !== null && (
        <Banner
          tone="amber"
          glyph="pricetag"
          message={t('editor.priceChanged', { amount: format.money(line.lastPrice) })}
        />
      )}
      {line.name.trim() !== '' && (
        <View style={[layout.flow, layout.apart]}>
          {!line.itemId && (
            <View style={styles.choice}>
              <FormCheckbox name={`${at}.saveItem`} label={t('editor.saveItem')} />
            </View>
          )}
          <View style={layout.atEnd}>{amount !== null && <Money amount={amount} />}</View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  // Not flex with minWidth: Yoga adds each share of the free width on top of the minimum.
  quantity: { flexGrow: 2, flexBasis: 96 },
  price: { flexGrow: 3, flexBasis: 144 },
  longPrice: { flexGrow: 3, flexBasis: 184 },
  choice: { flexGrow: 1, flexBasis: 200 },
});
