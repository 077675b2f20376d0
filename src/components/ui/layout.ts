import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

/** Arrangements that many parts share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  /**
   * For the one growing child of a wrapping row. If it could also shrink, Yoga would set its
   * `flexBasis` to 0, and its sibling would never wrap to the next line.
   */
  growOrWrap: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  /** The page's centred column, with its gutters. */
  column: {
    width: '100%',
    maxWidth: SIZE.content,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  stack: { gap: SPACE.lg },
  closeStack: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  /** A line whose parts move to the next when long words or large text leave no room. */
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  apart: { justifyContent: 'space-between', rowGap: 0 },
  atEnd: { marginStart: 'auto' },
});
