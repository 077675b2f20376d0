import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DebtActions } from '@/components/collecting/debt-actions';
import { AmountLine } from '@/components/ui/amount-line';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Labelled } from '@/components/ui/field';
import { FigureCard } from '@/components/ui/figure-card';
import { layout } from '@/components/ui/layout';
import { useQuestion } from '@/components/ui/question';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { removeCustomer, type CustomerAccount } from '@/db/repos/customers';
import { useCloseRecordScreens } from '@/hooks/use-close-record-screens';
import { useUndoable } from '@/hooks/use-undoable';

import { ContactActions } from './contact-actions';
import { useLanguageChoice } from './use-language-choice';

const DETAILS = ['phone', 'address', 'notes'] as const;

/** What stands above a customer's order history. */
export function CustomerProfile({ customer }: { customer: CustomerAccount }): ReactNode {
  const { t } = useTranslation();
  const { outstanding, spent, orderCount, saved } = customer;
  const details = DETAILS.filter((detail) => customer[detail]);
  const { picker } = useLanguageChoice(customer.id, customer.language);
  return (
    <View style={layout.stack}>
      {!saved && <Banner tone="blue" glyph="information-circle" message={t('customers.oneOff')} />}
      <FigureCard
        label={t('customers.outstanding')}
        amount={outstanding}
        tone={outstanding > 0 ? 'amber' : 'green'}
      >
        {outstanding > 0 && <DebtActions debtor={customer} />}
        <Divider />
        <AmountLine label={t('customers.spent')} amount={spent} />
      </FigureCard>
      <ContactActions customer={customer} />
      <Section title={t('editor.customer')} aside={<DeleteButton customer={customer} />}>
        <Card>
          {details.map((detail) => (
            <View key={detail}>
              <Text variant="label" ink="neutral">
                {t(`common.${detail}`)}
              </Text>
              <Text selectable>{customer[detail] ?? ''}</Text>
            </View>
          ))}
          {details.length === 0 && <Text ink="muted">{t('customers.noDetails')}</Text>}
          <Labelled label={t('receipts.language')}>{picker}</Labelled>
        </Card>
      </Section>
      {orderCount > 0 && (
        <Section title={t('customers.history')} aside={t('orders.count', { count: orderCount })} />
      )}
    </View>
  );
}

function DeleteButton({
  customer: { id, name, orderCount },
}: {
  customer: CustomerAccount;
}): ReactNode {
  const { t } = useTranslation();
  const { ask, dialog } = useQuestion();
  const undoable = useUndoable();
  const closeRecordScreens = useCloseRecordScreens();

  async function remove(): Promise<void> {
    const sure = await ask(
      orderCount > 0
        ? { title: t('problems.customerHasOrders'), body: t('customers.hasOrdersBody') }
        : {
            title: t('customers.deleteTitle', { name }),
            body: t('customers.deleteBody'),
            yes: t('common.delete'),
            destructive: true,
          },
    );
    if (!sure) return;
    const message = t('customers.deleted', { name });
    if (await undoable(message, (tx) => removeCustomer(tx, id))) closeRecordScreens(id);
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        glyph="trash-outline"
        look="plain"
        tone="red"
        small
        onPress={remove}
      />
      {dialog}
    </>
  );
}
