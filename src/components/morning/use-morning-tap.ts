import { useEffect } from 'react';

import { openDue } from '@/components/day/links';
import { useServices } from '@/hooks/use-services';

/** A tap on the morning notification opens Due. */
export function useMorningTap(): void {
  const { notifications } = useServices().device;
  useEffect(() => notifications.onTap(openDue), [notifications]);
}
