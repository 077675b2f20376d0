import { useQuery } from '@tanstack/react-query';

import { useServices } from './use-services';

/** Asked again by each screen that opens, since apps come and go. */
export function useHasWhatsApp(): boolean {
  const { device } = useServices();
  const { data } = useQuery({
    queryKey: ['hasWhatsApp'],
    queryFn: () => device.hasWhatsApp(),
    staleTime: 0,
  });
  return data ?? false;
}
