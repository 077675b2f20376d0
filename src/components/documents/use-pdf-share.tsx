import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { Printable } from '@/documents/page';
import { shareAsPdf } from '@/documents/share';
import { useServices } from '@/hooks/use-services';

interface PdfShare {
  share(): void;
  /** From the tap until the share sheet closes. */
  busy: boolean;
  /** The failure's message with Retry, for the screen to put beside its button. */
  failure: ReactNode;
}

/** Prints a document and opens the share sheet, one at a time. It changes no record. */
export function usePdfShare(
  compose: () => Printable | Promise<Printable>,
  failureText: string,
): PdfShare {
  const { t } = useTranslation();
  const { device } = useServices();
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  // Two taps can arrive before the button is drawn as busy.
  const underWay = useRef(false);

  async function attempt(): Promise<void> {
    await shareAsPdf(device, await compose());
    setState('idle');
  }

  function report(error: unknown): void {
    console.warn(error);
    setState('failed');
  }

  function share(): void {
    if (underWay.current) return;
    underWay.current = true;
    setState('busy');
    void attempt()
      .catch(report)
      .finally(() => (underWay.current = false));
  }

  return {
    share,
    busy: state === 'busy',
    failure: state === 'failed' && (
      <Banner
        tone="red"
        message={failureText}
        action={{ label: t('common.retry'), onPress: share }}
      />
    ),
  };
}
