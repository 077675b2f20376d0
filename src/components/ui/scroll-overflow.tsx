import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';

import { themed } from '@/hooks/use-scheme';

import { Icon } from './icon';

interface ScrollMetrics {
  offset: number;
  viewportWidth: number;
  contentWidth: number;
}

interface ScrollOverflow {
  /** For a horizontal ScrollView. */
  scrollViewProps: ScrollViewProps;
  /** Chevrons at the edges that hide content. Render them over the ScrollView. */
  indicators: ReactNode;
  getViewportWidth(): number;
}

// Less hidden content than this is only an option's padding.
const OVERFLOW_THRESHOLD = 12;

/** An edge that falls between two options would otherwise give no sign of the hidden ones. */
export function useScrollOverflow(): ScrollOverflow {
  const styles = useStyles();
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportWidth: 0, contentWidth: 0 });
  const [overflowsStart, setOverflowsStart] = useState(false);
  const [overflowsEnd, setOverflowsEnd] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportWidth, contentWidth } = metrics.current;
    if (viewportWidth === 0) return;
    setOverflowsStart(offset > OVERFLOW_THRESHOLD);
    setOverflowsEnd(contentWidth - viewportWidth - offset > OVERFLOW_THRESHOLD);
  }

  return {
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportWidth: nativeEvent.layout.width }),
      onContentSizeChange: (contentWidth) => updateMetrics({ contentWidth }),
    },
    indicators: (
      <>
        {overflowsStart && (
          <View style={[styles.indicator, styles.start]}>
            <Icon glyph="chevron-back" ink="neutral" size={16} />
          </View>
        )}
        {overflowsEnd && (
          <View style={[styles.indicator, styles.end]}>
            <Icon glyph="chevron-forward" ink="neutral" size={16} />
          </View>
        )}
      </>
    ),
    getViewportWidth: () => metrics.current.viewportWidth,
  };
}

const useStyles = themed((scheme) => ({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: scheme.track,
    pointerEvents: 'none',
  },
  start: { left: 0 },
  end: { right: 0 },
}));
