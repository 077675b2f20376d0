import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandPanel } from '@/components/ui/brand-panel';
import { RowCard } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { LANGUAGES, type Language } from '@/contract/records';
import { i18n, LANGUAGE_NAMES } from '@/i18n';

const MARK = require('../../../assets/mark.png');

/** The first screen. It favours no language: each choice speaks its own. */
export function Welcome({ onChoose }: { onChoose(language: Language): void }): ReactNode {
  // On a small phone the picture gives way, so that the last language needs no scrolling.
  const isTall = useWindowDimensions().height > 740;
  return (
    <Screen>
      <ScrollBody>
        <View style={styles.top}>
          <BrandPanel>
            <View style={[styles.brand, isTall && styles.roomy]}>
              <Image aria-hidden source={MARK} style={styles.mark} />
              <Text role="heading" variant="figure" ink="onHero">
                Kadebook
              </Text>
            </View>
          </BrandPanel>
        </View>
        <RowCard>
          {LANGUAGES.map((language) => (
            <LinkRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              onPress={() => onChoose(language)}
            />
          ))}
        </RowCard>
        <View style={layout.closeStack}>
          {LANGUAGES.map((lng) => (
            <Text key={lng} variant="caption" ink="muted" centered>
              {i18n.t('profile.tagline', { lng })}
            </Text>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: SPACE.lg },
  brand: { alignItems: 'center', marginTop: -SPACE.xxl, paddingBottom: SPACE.sm },
  roomy: { marginTop: SPACE.huge, paddingBottom: SPACE.huge * 2 },
  // The picture has the wide margin that Android's icon masks need.
  mark: { width: 220, height: 220, marginBottom: -SPACE.xxl },
});
