import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_LOOK } from '@/components/orders/order-look';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { Header, Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CORNER, SPACE } from '@/constants/theme';
import type { LineToMake } from '@/db/repos/to-make';
import { queries } from '@/hooks/queries';
import { useLivePages } from '@/hooks/use-live';
import { themed } from '@/hooks/use-scheme';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { weekdayText } from '@/i18n/weekday';
import { fromLinkText } from '@/lib/link-text';
import { orderLabel } from '@/lib/order-number';

import { NothingToMake } from './nothing-to-make';

/** The orders and notes behind one line of To make. */
export function WorkloadScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const range = useLinkedRange();
  const item = fromLinkText(String(useLocalSearchParams().item));
  const lines = useLivePages(queries.linesToMake, { range, item });
  return (
    <Screen>
      <Header title={lines.data?.[0]?.name ?? ''} subtitle={t('day.toMake')} />
      <PagedList
        answer={lines}
        renderRow={(line) => <LineRow line={line} />}
        groups={{
          of: (line) => line.dueDate,
          renderHeading: (day) => day && <Section title={weekdayText(t, format, day, today)} />,
        }}
        whenEmpty={<NothingToMake />}
      />
    </Screen>
  );
}

function LineRow({ line }: { line: LineToMake }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { openOrder } = useScreenNavigation();
  const styles = useStyles();
  return (
    <Row
      title={line.customerName ?? t('orders.unknownCustomer')}
      caption={`#${orderLabel(line)}`}
      figure={
        <Text variant="strong" ink="brand">
          {format.quantity(line.qty, line.unit)}
        </Text>
      }
      captionFigure={
        <Text variant="label" ink={STATUS_LOOK[line.status].tone}>
          {t(`status.${line.status}`)}
        </Text>
      }
      onPress={() => openOrder(line.orderId)}
    >
      {line.notes && (
        <View style={styles.note}>
          <Text>{line.notes}</Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = themed((scheme) => ({
  note: { flex: 1, padding: SPACE.sm, borderRadius: CORNER.tile, backgroundColor: scheme.inset },
}));
