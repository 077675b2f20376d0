import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { OnlineButton } from '@/components/ui/online-button';
import { Text } from '@/components/ui/text';
import { TileHeading } from '@/components/ui/tile-heading';
import type { ProductId } from '@/contract/purchases';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { useEntitlement } from '@/stores/entitlement';

import { useBuying, usePrice } from './use-store';

const LOOKS = {
  pro: { glyph: 'sparkles', tone: 'brand' },
  cloud: { glyph: 'cloud', tone: 'blue' },
} as const;

interface Props {
  product: ProductId;
  owned: boolean;
  /** How the plan stands, if the owner has or had it. */
  standing: string | null;
  children?: ReactNode;
}

function PlanCard({ product, owned, standing, children }: Props): ReactNode {
  const { t } = useTranslation();
  const forSale = useServices().purchases !== undefined && !owned;
  const price = usePrice(product);
  const buying = useBuying(product);
  const title = t(`purchases.${product}`);
  return (
    <Card role="summary" aria-label={title}>
      <TileHeading {...LOOKS[product]} title={title} caption={t(`purchases.${product}Terms`)} />
      <Text ink="neutral">{t(`purchases.${product}Body`)}</Text>
      {standing !== null && (
        <Banner
          tone={owned ? 'green' : 'amber'}
          glyph={owned ? 'checkmark-circle' : 'time'}
          message={standing}
        />
      )}
      {forSale && price !== undefined && <Text variant="title">{price}</Text>}
      {forSale && <OnlineButton {...buying} label={t(`purchases.${product}Buy`)} />}
      {children}
    </Card>
  );
}

export function ProCard(): ReactNode {
  const { t } = useTranslation();
  const owned = useEntitlement().proUnlocked;
  return <PlanCard product="pro" owned={owned} standing={owned ? t('purchases.unlocked') : null} />;
}

/** Null for an owner who never had the plan. */
export function useCloudPlanText(): string | null {
  const { t } = useTranslation();
  const { format } = useShop();
  const { cloudActive, cloudExpiresAt } = useEntitlement();
  if (cloudExpiresAt === null) return null;
  // The plan's last moment, so that one ending at midnight is not shown a day too long.
  const day = format.day(dayOf(cloudExpiresAt - 1));
  return t(cloudActive ? 'purchases.activeUntil' : 'purchases.endedOn', { day });
}

export function CloudPlanCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <PlanCard product="cloud" owned={useEntitlement().cloudActive} standing={useCloudPlanText()}>
      {children}
    </PlanCard>
  );
}
