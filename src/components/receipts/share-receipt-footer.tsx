import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePdfShare } from '@/components/documents/use-pdf-share';
import { Button, type Action } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Footer } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { stillThere } from '@/db/amend';
import { readReceiptRecords } from '@/db/repos/receipts';
import type { Printable } from '@/documents/page';
import { receiptOf } from '@/documents/receipt';
import { useNoticeClearance } from '@/hooks/use-notice-clearance';
import { useServices } from '@/hooks/use-services';
import { usePreferences } from '@/stores/preferences';

interface FooterProps {
  orderId: string;
  /** Without one, sharing is the screen's main action. */
  mainAction?: Action;
}

/** Goes straight to the share sheet, with no preview. */
export function ShareReceiptFooter({ orderId, mainAction }: FooterProps): ReactNode {
  const { t } = useTranslation();
  const { book } = useServices();
  const appLanguage = usePreferences((state) => state.language);

  // Read at the tap, so that a payment saved a moment ago is on it.
  async function compose(): Promise<Printable> {
    const { order, business, language } = stillThere(
      await book.read((db) => readReceiptRecords(db, orderId)),
    );
    return receiptOf(order, business, language ?? appLanguage);
  }
  const { share, busy, failure } = usePdfShare(compose, t('receipts.failed'));

  return (
    <Footer onLayout={useNoticeClearance()}>
      {failure}
      <View style={layout.flow}>
        <Button
          label={t('receipts.shareReceipt')}
          glyph={busy ? 'hourglass-outline' : 'share-social-outline'}
          look={mainAction ? 'tinted' : 'filled'}
          disabled={busy}
          style={styles.paired}
          onPress={share}
        />
        {mainAction && <Button {...mainAction} glyph={undefined} style={styles.paired} />}
      </View>
    </Footer>
  );
}

// With narrow padding and one icon, both labels share a line in Tamil.
const styles = StyleSheet.create({ paired: { flexGrow: 1, paddingHorizontal: SPACE.sm } });
