import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/ui/blank-state';
import { useCardStyles } from '@/components/ui/card';
import { SCHEMES } from '@/constants/theme';
import { cssPixels, pageHtml, type Printable } from '@/documents/page';
import { useServices } from '@/hooks/use-services';

export interface PaperViewProps {
  printable: Printable;
  failureText: string;
}

/** The very HTML that is printed, on one long sheet. */
export function PaperView({ printable, failureText }: PaperViewProps): ReactNode {
  const { t } = useTranslation();
  const { PageView } = useServices().device.printer;
  const card = useCardStyles();
  const [failed, setFailed] = useState(false);

  if (failed) {
    return (
      <ScrollView>
        <BlankState
          glyph="warning-outline"
          tone="red"
          title={failureText}
          body={t('receipts.failedBody')}
          action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={[card.surface, card.clipped, styles.paper]}>
      <PageView
        html={pageHtml(printable)}
        width={cssPixels(printable.paper.width)}
        label={printable.title}
        onFail={() => setFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: SCHEMES.light.card } });
