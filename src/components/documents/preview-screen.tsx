import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Footer, Header, Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { useHasWhatsApp } from '@/hooks/use-has-whatsapp';
import { useNoticeClearance } from '@/hooks/use-notice-clearance';

import { PaperView, type PaperViewProps } from './paper-view';
import { usePdfShare } from './use-pdf-share';

interface Props extends PaperViewProps {
  title: string;
  /** Controls that sit above the page. */
  children?: ReactNode;
}

/** Shows a document, with the buttons that share it. */
export function PreviewScreen({ title, printable, failureText, children }: Props): ReactNode {
  const { t } = useTranslation();
  const hasWhatsApp = useHasWhatsApp();
  const { share, busy, failure } = usePdfShare(() => printable, failureText);
  // A file cannot be sent to one chosen app, so both buttons open the same sheet.
  const button = { onPress: share, disabled: busy, style: layout.grow };
  return (
    <Screen>
      <Header title={title} />
      <View style={[layout.column, styles.body]}>
        {children}
        <PaperView printable={printable} failureText={failureText} />
      </View>
      <Footer onLayout={useNoticeClearance()}>
        {failure}
        <View style={layout.flow}>
          <Button
            {...button}
            label={t('receipts.share')}
            glyph={busy ? 'hourglass-outline' : 'share-social-outline'}
            look={hasWhatsApp ? 'tinted' : 'filled'}
          />
          {hasWhatsApp && (
            <Button {...button} label={t('receipts.shareToWhatsApp')} glyph="logo-whatsapp" />
          )}
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, gap: SPACE.md, paddingBottom: SPACE.md } });
