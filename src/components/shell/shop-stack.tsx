import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

import { useMorningTap } from '@/components/morning/use-morning-tap';
import { useScheme } from '@/hooks/use-scheme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useScheme().page } };
}

export function ShopStack(): ReactNode {
  useMorningTap();
  return <Stack screenOptions={useStackOptions()} />;
}
