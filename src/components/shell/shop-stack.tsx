import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

import { useScheme } from '@/hooks/use-scheme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useScheme().page } };
}

export function ShopStack(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
