import { Checkbox } from '@/components/ui/checkbox';
import type { Device } from '@/contract/device';
import { useHasWhatsApp } from '@/hooks/use-has-whatsapp';
import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Switches {
  /** Null leaves the answer to the device. */
  whatsApp: boolean | null;
  nextPdfFails: boolean;
}

const useSwitches = create<Switches>(() => ({ whatsApp: null, nextPdfFails: false }));

/** The abilities of a device that these switches overrule. */
export function switchedForReceipts({
  printer,
  hasWhatsApp,
}: Device): Pick<Device, 'printer' | 'hasWhatsApp'> {
  return {
    hasWhatsApp: async () => useSwitches.getState().whatsApp ?? hasWhatsApp(),
    printer: {
      ...printer,
      async toPdf(html, paper) {
        if (!useSwitches.getState().nextPdfFails) return printer.toPdf(html, paper);
        useSwitches.setState({ nextPdfFails: false });
        throw new Error('The PDF could not be written');
      },
    },
  };
}

export function ReceiptSwitches(): ReactNode {
  const { whatsApp, nextPdfFails } = useSwitches();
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
    </>
  );
}
