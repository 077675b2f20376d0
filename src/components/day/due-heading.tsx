import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Text, type Ink } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Day } from '@/contract/records';
import { OVERDUE_SHOWN } from '@/db/repos/due';
import { useShop } from '@/hooks/use-shop';
import { weekdayText } from '@/i18n/weekday';
import { addDays } from '@/lib/days';

import { openOverdue } from './links';

interface Props {
  title: string;
  ink?: Ink;
  count: number | undefined;
  actions: Action[];
}

function Heading({ title, ink, count, actions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={title} style={layout.flow}>
      <View style={styles.words}>
        <Text role="heading" variant="heading" ink={ink}>
          {title}
        </Text>
        <Text variant="caption" ink="muted">
          {count ? t('orders.count', { count }) : ''}
        </Text>
      </View>
      <View style={[layout.flow, styles.actions]}>
        {actions.map((action) => (
          <Button key={action.label} {...action} accessibilityHint={title} look="tinted" small />
        ))}
      </View>
    </View>
  );
}

export function OverdueHeading({ count = 0 }: Pick<Props, 'count'>): ReactNode {
  const { t } = useTranslation();
  const actions =
    count > OVERDUE_SHOWN ? [{ label: t('common.showAll'), onPress: openOverdue }] : [];
  return <Heading title={t('status.overdue')} ink="red" count={count} actions={actions} />;
}

export function DayHeading({ day, count }: Pick<Props, 'count'> & { day: Day }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const isNear = day <= addDays(today, 1);
  return (
    <Heading
      title={isNear ? format.nearDay(day, today) : weekdayText(t, format, day, today)}
      count={count}
      actions={[
        { label: t('day.toMake'), onPress: () => router.navigate(`/to-make?day=${day}`) },
        { label: t('labels.many'), onPress: () => router.navigate(`/due/labels?day=${day}`) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: '100%', paddingStart: SPACE.xs },
  actions: { maxWidth: '100%' },
});
