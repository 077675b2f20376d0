import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';

import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { layout } from './layout';
import { Text } from './text';

interface Props {
  message: string;
  tone: Tone;
  glyph?: Glyph;
  action?: Action;
}

// A longer message takes a phone's full width, and `action` wraps below it.
const LONG_MESSAGE_LENGTH = 80;

/** A tinted line of news. A red one is announced as an alert. */
export function Banner({ message, tone, glyph = 'alert-circle', action }: Props): ReactNode {
  const backgroundColor = useScheme().tint[tone];
  const isLong = message.length > LONG_MESSAGE_LENGTH;
  return (
    <View style={[layout.flow, styles.banner, { backgroundColor }]}>
      <View style={[layout.line, styles.message, isLong && styles.longMessage]}>
        <Icon glyph={glyph} ink={tone} size={18} />
        <Text variant="label" ink={tone} role={tone === 'red' ? 'alert' : undefined}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} look="plain" tone={tone} small style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.target,
    alignContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
    rowGap: 0,
  },
  message: { ...layout.growOrWrap, flexBasis: 180, paddingVertical: SPACE.sm },
  longMessage: { flexBasis: 280 },
  action: { marginStart: 'auto', marginEnd: -SPACE.sm },
});
