import { Button } from '@/components/ui/button';
import { useErrand } from '@/hooks/use-errand';
import { useServices } from '@/hooks/use-services';
import { showNotice } from '@/stores/notice';
import type { ReactNode } from 'react';

import { fillCatalogue, LARGE_CATALOGUE } from '../shops/catalogue';

export function CatalogueFiller(): ReactNode {
  const { book } = useServices();
  const errand = useErrand(async () => {
    await book.write(fillCatalogue);
    showNotice({ message: 'The catalogue is full' });
  });
  return <Button {...errand} look="tinted" label={`Fill up to ${LARGE_CATALOGUE} items`} />;
}
