import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { TrendPoint } from './revenue-trend';

export interface Spot {
  x: number;
  y: number;
}

export interface Plot {
  spots: Spot[];
  /** Round amounts, zero always among them. */
  levels: { amount: number; y: number }[];
  /** SVG paths: through every point, through the whole ones only, and from the line to zero. */
  line: string;
  firmLine: string;
  shade: string;
}

/** Room for the marker on a point at the very edge. */
const MARGIN = 8;
const LEVELS = 4;

/** `unit` is one whole rupee, or dollar, in minor units: the least that the axis spans. */
export function plotOf(
  points: readonly Pick<TrendPoint, 'amount' | 'partial'>[],
  { width, height }: { width: number; height: number },
  unit: number,
): Plot {
  const amounts = points.map(({ amount }) => amount);
  const toX = scaleLinear([0, points.length - 1], [MARGIN, width - MARGIN]);
  const toY = scaleLinear(
    [Math.min(0, ...amounts), Math.max(LEVELS * unit, ...amounts)],
    [height - MARGIN, MARGIN],
  ).nice(LEVELS);

  const pairs = amounts.map((amount, index): [number, number] => [toX(index), toY(amount)]);
  return {
    spots: pairs.map(([x, y]) => ({ x, y })),
    levels: toY.ticks(LEVELS).map((amount) => ({ amount, y: toY(amount) })),
    line: line()(pairs) ?? '',
    firmLine: line().defined((_, index) => !points[index]?.partial)(pairs) ?? '',
    shade: area().y0(toY(0))(pairs) ?? '',
  };
}

export function nearestSpot(spots: readonly Spot[], x: number): number {
  const distances = spots.map((spot) => Math.abs(spot.x - x));
  return distances.indexOf(Math.min(...distances));
}

/**
 * The evenly spaced spots that have room for a label of this width centred under them, when a
 * label may reach `overhang` past the first spot or the last.
 */
export function spotsToLabel(
  spots: readonly Spot[],
  labelWidth: number,
  overhang: number,
): number[] {
  const [first, second] = spots;
  if (!first || !second) return first ? [0] : [];
  const pitch = second.x - first.x;
  const clearOfEdge = Math.max(0, Math.ceil((labelWidth / 2 - overhang) / pitch));
  const step = Math.ceil(labelWidth / pitch);
  const last = spots.length - 1 - clearOfEdge;
  return spots.flatMap((_, index) =>
    index >= clearOfEdge && index <= last && (last - index) % step === 0 ? [index] : [],
  );
}
