import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';

import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  body: string;
  action?: Action;
  children?: ReactNode;
}

/** What a screen shows in place of content: why there is none, and what to do next. */
export function BlankState({
  glyph,
  tone = 'brand',
  title,
  body,
  action,
  children,
}: Props): ReactNode {
  const tint = { backgroundColor: useScheme().tint[tone] };
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <View style={[styles.halo, tint]} />
        <View style={[styles.disc, tint]}>
          <Icon glyph={glyph} ink={tone} size={32} />
        </View>
      </View>
      <Text role="heading" variant="headline" centered>
        {title}
      </Text>
      <Text ink="neutral" centered style={styles.body}>
        {body}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl },
  disc: { padding: SPACE.lg, borderRadius: CORNER.round },
  halo: { position: 'absolute', inset: 0, borderRadius: CORNER.round, opacity: 0.45 },
  body: { maxWidth: 320, marginBottom: SPACE.sm },
});
