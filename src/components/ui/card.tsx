import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER, DEPTH, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useCardStyles();
  return <View {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function Divider({ inset }: { inset?: boolean }): ReactNode {
  const styles = useCardStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

/** A few rows that share one card. */
export function RowCard({ children, ...rest }: ViewProps): ReactNode {
  const styles = useCardStyles();
  return (
    <View {...rest} style={[styles.surface, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's part of the card that a long list seems to share. */
export function CardSlice({ first, last, children }: SliceProps): ReactNode {
  const styles = useCardStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider inset />}
      {children}
    </View>
  );
}

const HAIR = StyleSheet.hairlineWidth;

export const useCardStyles = themed((scheme) => ({
  surface: {
    backgroundColor: scheme.card,
    borderColor: scheme.border,
    borderWidth: HAIR,
    borderRadius: CORNER.card,
    boxShadow: DEPTH.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: 'hidden' },
  divider: { height: HAIR, backgroundColor: scheme.border },
  inset: { marginHorizontal: SPACE.lg },
  slice: {
    marginHorizontal: SPACE.lg,
    overflow: 'hidden',
    backgroundColor: scheme.card,
    borderColor: scheme.border,
    borderLeftWidth: HAIR,
    borderRightWidth: HAIR,
  },
  first: {
    borderTopWidth: HAIR,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  last: {
    borderBottomWidth: HAIR,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
}));
