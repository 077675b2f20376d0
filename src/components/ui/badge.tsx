import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, SPACE, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';

import { Text } from './text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useScheme().tint[tone];
  return (
    <Text variant="label" ink={tone} style={[styles.pill, { backgroundColor }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER.control,
    overflow: 'hidden',
  },
});
