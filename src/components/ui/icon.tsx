import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SIZE, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';

import type { Ink } from './text';

export type Glyph = ComponentProps<typeof Ionicons>['name'];

interface Props {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ glyph, ink = 'muted', size = 20 }: Props): ReactNode {
  return <Ionicons aria-hidden name={glyph} size={size} color={useScheme().ink[ink]} />;
}

export function IconTile({ glyph, tone }: { glyph: Glyph; tone: Tone }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useScheme().tint[tone] }]}>
      <Icon glyph={glyph} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: CORNER.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
