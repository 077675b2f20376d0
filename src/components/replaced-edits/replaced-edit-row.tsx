import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useQuestion } from '@/components/ui/question';
import { Text } from '@/components/ui/text';
import { CORNER, SPACE } from '@/constants/theme';
import { dismissEdit, putEditBack, type ReplacedEdit } from '@/db/repos/replaced-edits';
import { themed } from '@/hooks/use-scheme';
import { useShop } from '@/hooks/use-shop';
import { useUndoable } from '@/hooks/use-undoable';
import { orderLabel } from '@/lib/order-number';

import { differencesIn, type Difference } from './differences';
import { EditHeading } from './edit-heading';

function SideBySide({ label, ours, current }: Difference): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.difference}>
      <Text variant="label" ink="neutral">
        {label}
      </Text>
      <View style={styles.sides}>
        <View accessible style={[styles.side, styles.ours]}>
          <Text variant="caption" ink="amber">
            {t('replaced.yours')}
          </Text>
          <Text variant="strong">{ours}</Text>
        </View>
        <View accessible style={styles.side}>
          <Text variant="caption" ink="neutral">
            {t('replaced.now')}
          </Text>
          <Text variant="strong">{current}</Text>
        </View>
      </View>
    </View>
  );
}

export function ReplacedEditRow({ edit }: { edit: ReplacedEdit }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const styles = useStyles();
  const undoable = useUndoable();
  const { ask, dialog } = useQuestion();
  const differences = differencesIn(edit, { t, format });

  /** The payments may have been taken since the owner deleted the order here. */
  async function mayDropPayments(): Promise<boolean> {
    const { type, ours, order } = edit;
    if (type !== 'order' || !ours.deleted || !order || !('paid' in order) || !order.paid)
      return true;
    return ask({
      title: t('orders.deleteTitle', { number: orderLabel(order) }),
      body: t('orders.deletePaymentsBody', { paid: format.money(order.paid) }),
      yes: t('common.delete'),
      destructive: true,
    });
  }

  async function putBack(): Promise<void> {
    if (await mayDropPayments())
      await undoable(t('replaced.isBack'), (tx) => putEditBack(tx, edit));
  }
  const dismiss = (): void =>
    void undoable(t('replaced.dismissed'), (tx) => dismissEdit(tx, edit.id));

  const button = { look: 'tinted', small: true, style: styles.button } as const;
  return (
    <>
      <EditHeading edit={edit} />
      <View style={styles.body}>
        {differences.map((difference) => (
          <SideBySide key={difference.label} {...difference} />
        ))}
        {differences.length === 0 && <Text ink="neutral">{t('replaced.sameAgain')}</Text>}
        <View style={styles.sides}>
          {differences.length > 0 && (
            <Button {...button} label={t('replaced.putBack')} onPress={putBack} />
          )}
          <Button {...button} label={t('replaced.dismiss')} tone="neutral" onPress={dismiss} />
        </View>
      </View>
      {dialog}
    </>
  );
}

const SIDE_WIDTH = 136;

const useStyles = themed((scheme) => ({
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  difference: { gap: SPACE.xs },
  // On a narrow phone the two sides stack, so that no amount or word is broken.
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  side: {
    flexGrow: 1,
    flexBasis: SIDE_WIDTH,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.tile,
    backgroundColor: scheme.inset,
  },
  ours: { backgroundColor: scheme.tint.amber },
  button: { flexGrow: 1, flexBasis: SIDE_WIDTH },
}));
