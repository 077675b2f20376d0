import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, HERO, SPACE } from '@/constants/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function BrandPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <LinearGradient colors={HERO.gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={styles.panel}>
      <View style={[styles.disc, styles.outerDisc]} />
      <View style={[styles.disc, styles.innerDisc]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER.hero, padding: SPACE.lg, gap: SPACE.md, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderBottomLeftRadius: CORNER.round,
    backgroundColor: HERO.disc,
  },
  outerDisc: { width: 170, height: 170 },
  innerDisc: { width: 100, height: 100 },
});
