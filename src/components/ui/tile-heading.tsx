import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';

import { IconTile, type Glyph } from './icon';
import { layout } from './layout';
import { Text } from './text';

interface Props {
  glyph: Glyph;
  tone: Tone;
  title: string;
  caption: string;
}

/** The first line of a card that is about one thing. */
export function TileHeading({ title, caption, ...tile }: Props): ReactNode {
  return (
    <View style={[layout.line, styles.heading]}>
      <IconTile {...tile} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading" aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" ink="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.md } });
