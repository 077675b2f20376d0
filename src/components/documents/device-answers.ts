import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Device } from '@/contract/device';
import { embedFonts } from '@/documents/fonts';
import { useServices } from '@/hooks/use-services';

/** Cached like any answer, so their two megabytes are let go when no document has needed them for a while. */
export const fontsQuery = ({ printer }: Device) =>
  queryOptions({ queryKey: ['embeddedFonts'], queryFn: () => embedFonts(printer) });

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
