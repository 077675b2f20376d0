import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/ui/blank-state';
import { useCardStyles } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { SCHEMES } from '@/constants/theme';
import { cssPixels, pageHtml, type Printable } from '@/documents/page';
import { useServices } from '@/hooks/use-services';

import { fontsQuery } from './device-answers';

export interface PaperViewProps {
  printable: Printable;
  failureText: string;
}

/** The very HTML that is printed, on one long sheet. */
export function PaperView({ printable, failureText }: PaperViewProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const card = useCardStyles();
  const { data: fonts, isError, refetch } = useQuery(fontsQuery(device));
  const [viewFailed, setViewFailed] = useState(false);
  const { PageView } = device.printer;

  if (isError || viewFailed) {
    const retry = (): void => (isError ? void refetch() : setViewFailed(false));
    return (
      <ScrollView>
        <BlankState
          glyph="warning-outline"
          tone="red"
          title={failureText}
          body={t('receipts.failedBody')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={[card.surface, card.clipped, styles.paper]}>
      {fonts ? (
        <PageView
          html={pageHtml(printable, fonts)}
          width={cssPixels(printable.paper.width)}
          label={printable.title}
          onFail={() => setViewFailed(true)}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={SCHEMES.light.ink.brand}
          style={layout.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: SCHEMES.light.card } });
