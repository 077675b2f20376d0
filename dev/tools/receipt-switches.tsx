import { Checkbox } from '@/components/ui/checkbox';
import type { Device } from '@/contract/device';
import type { PageViewProps, Printer } from '@/contract/printer';
import { useHasWhatsApp } from '@/hooks/use-has-whatsapp';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';

interface Switches {
  /** Null leaves the answer to the device. */
  whatsApp: boolean | null;
  nextPdfFails: boolean;
  nextPreviewFails: boolean;
}

const useSwitches = create<Switches>(() => ({
  whatsApp: null,
  nextPdfFails: false,
  nextPreviewFails: false,
}));

/** Wraps `PageView` so that it calls `onFail` once after `nextPreviewFails` is set. */
function withPreviewFailure(PageView: Printer['PageView']): Printer['PageView'] {
  return function FailingPageView(props: PageViewProps): ReactNode {
    const { onFail } = props;
    useEffect(() => {
      if (!useSwitches.getState().nextPreviewFails) return;
      useSwitches.setState({ nextPreviewFails: false });
      onFail();
    }, [onFail]);
    return <PageView {...props} />;
  };
}

/** The abilities of a device that these switches overrule. */
export function switchedForReceipts({
  printer,
  hasWhatsApp,
}: Device): Pick<Device, 'printer' | 'hasWhatsApp'> {
  return {
    hasWhatsApp: async () => useSwitches.getState().whatsApp ?? hasWhatsApp(),
    printer: {
      ...printer,
      PageView: withPreviewFailure(printer.PageView),
      async toPdf(html, paper) {
        if (!useSwitches.getState().nextPdfFails) return printer.toPdf(html, paper);
        useSwitches.setState({ nextPdfFails: false });
        throw new Error('The PDF could not be written');
      },
    },
  };
}

export function ReceiptSwitches(): ReactNode {
  const { whatsApp, nextPdfFails, nextPreviewFails } = useSwitches();
  const installed = useHasWhatsApp();
  return (
    <>
      <Checkbox
        label="WhatsApp is installed"
        checked={whatsApp ?? installed}
        onChange={(checked) => useSwitches.setState({ whatsApp: checked })}
      />
      <Checkbox
        label="The next PDF fails"
        checked={nextPdfFails}
        onChange={(checked) => useSwitches.setState({ nextPdfFails: checked })}
      />
      <Checkbox
        label="The next preview fails"
        checked={nextPreviewFails}
        onChange={(checked) => useSwitches.setState({ nextPreviewFails: checked })}
      />
    </>
  );
}
