import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

/** A tap on the morning notification opens Due. */
export function useMorningTap(): void {
  const { notifications } = useServices().device;
  useEffect(() => notifications.onTap(() => router.navigate('/due')), [notifications]);
}
