import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { layout } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  /** A count or a small action, at the end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View style={layout.closeStack}>
      <View style={[layout.flow, layout.apart, styles.heading]}>
        <Text role="heading" variant="label" ink="neutral" style={styles.title}>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="caption" ink="muted">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs },
  title: { textTransform: 'uppercase' },
});
