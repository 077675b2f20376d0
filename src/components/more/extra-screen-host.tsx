import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingPage } from '@/components/ui/loaded';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-services';

export function ExtraScreenHost(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  const extra = useServices().extraScreens?.find((screen) => screen.name === name);
  if (!extra) return <MissingPage />;
  return (
    <Screen>
      <Header title={extra.title} />
      <ScrollBody>
        <extra.Screen />
      </ScrollBody>
    </Screen>
  );
}
