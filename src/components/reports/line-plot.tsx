import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { layout } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';
import { useShop } from '@/hooks/use-shop';
import { nearestSpot, plotOf, type Plot } from '@/lib/plot';
import type { TrendPoint } from '@/lib/revenue-trend';

import { AmountAxis, DateAxis } from './plot-axes';

interface Props {
  /** What a screen reader says in place of the picture. */
  description: string;
  points: readonly TrendPoint[];
  names: readonly string[];
  marked: number;
  onMark(index: number): void;
}

const HEIGHT = 168;

export function LinePlot({ description, points, names, marked, onMark }: Props): ReactNode {
  const unit = 10 ** useShop().format.currency.decimals;
  const [width, setWidth] = useState(0);
  const plot = plotOf(points, { width, height: HEIGHT }, unit);
  // A finger that slides off the plot has its location measured from whatever is under it.
  const leftOnPage = useRef(0);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const nearest = nearestSpot(plot.spots, nativeEvent.pageX - leftOnPage.current);
    if (nearest !== marked) onMark(nearest);
  }

  function touch(event: GestureResponderEvent): void {
    leftOnPage.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  }

  return (
    <View style={styles.frame}>
      <AmountAxis levels={plot.levels} unit={unit} />
      <View style={layout.fill}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={styles.plot}
          // A hidden screen measures as nothing.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={follow}
        >
          {width > 0 && <Drawing plot={plot} width={width} marked={marked} />}
        </View>
        <DateAxis spots={plot.spots} names={names} />
      </View>
    </View>
  );
}

function Drawing({
  plot,
  width,
  marked,
}: {
  plot: Plot;
  width: number;
  marked: number;
}): ReactNode {
  const { ink, border, outline, card } = useScheme();
  const mark = plot.spots[marked];
  const pen = { fill: 'none', stroke: ink.brand, strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {plot.levels.map(({ amount, y }) => (
        <Line key={amount} x2={width} y1={y} y2={y} stroke={amount === 0 ? ink.muted : border} />
      ))}
      <Path d={plot.shade} fill={ink.brand} fillOpacity={0.1} />
      {mark && <Line x1={mark.x} x2={mark.x} y2={HEIGHT} stroke={outline} />}
      <Path {...pen} d={plot.line} strokeWidth={1.5} strokeDasharray="4 4" />
      <Path {...pen} d={plot.firmLine} strokeWidth={2.5} />
      {mark && (
        <Circle cx={mark.x} cy={mark.y} r={6} fill={ink.brand} stroke={card} strokeWidth={2} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.sm, userSelect: 'none' },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
