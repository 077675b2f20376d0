import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectoryTab } from '@/components/ui/directory-tab';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ListedCustomer } from '@/db/repos/customers';
import { queries } from '@/hooks/queries';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

export function CustomersScreen(): ReactNode {
  return (
    <DirectoryTab
      subject="customers"
      glyph="people-outline"
      countQuery={queries.customerCount}
      pageQuery={queries.customers}
      renderRow={(customer) => <CustomerRow customer={customer} />}
      onAdd={() => router.navigate('/customers/new')}
    />
  );
}

function CustomerRow({ customer }: { customer: ListedCustomer }): ReactNode {
  const { t } = useTranslation();
  const { openCustomer } = useScreenNavigation();
  const owes = customer.outstanding > 0;
  return (
    <Row
      glyph="person"
      tone="blue"
      title={customer.name}
      caption={customer.phone}
      figure={owes && <Money amount={customer.outstanding} ink="amber" />}
      captionFigure={
        owes && (
          <Text variant="caption" ink="amber">
            {t('customers.owes')}
          </Text>
        )
      }
      onPress={() => openCustomer(customer.id)}
    />
  );
}
