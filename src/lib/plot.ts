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
export const PLOT_MARGIN = 8;
const LEVELS = 4;

/** `unit` is one whole rupee, or dollar, in minor units: the least that the axis spans. */
export function plotOf(
  points: readonly Pick<TrendPoint, 'amount' | 'partial'>[],
  { width, height }: { width: number; height: number },
  unit: number,
): Plot {
  const amounts = points.map(({ amount }) => amount);
  const toX = scaleLinear([0, points.length - 1], [PLOT_MARGIN, width - PLOT_MARGIN]);
  const toY = scaleLinear(
    [Math.min(0, ...amounts), Math.max(LEVELS * unit, ...amounts)],
    [height - PLOT_MARGIN, PLOT_MARGIN],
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

interface LabelPlace {
  index: number;
  left: number;
  width: number;
}

/**
 * Evenly spaced places for labels, each centred under its spot and at most `overhang` past the
 * first spot or the last. They are narrower than `width` where fewer than two would fit.
 */
export function labelsUnder(
  spots: readonly Spot[],
  width: number,
  overhang: { start: number; end: number },
): LabelPlace[] {
  const [first, second] = spots;
  const pitch = first && second ? second.x - first.x : 0;
  if (pitch <= 0) return [];

  const spotsWithin = (distance: number): number => Math.max(0, Math.ceil(distance / pitch));
  const earliest = spotsWithin(width / 2 - overhang.start);
  const latest = spots.length - 1 - spotsWithin(width / 2 - overhang.end);
  const step = spotsWithin(width);
  const places = spots
    .map(({ x }, index) => ({ index, left: x - width / 2, width }))
    .filter(({ index }) => index >= earliest && index <= latest && (latest - index) % step === 0);
  return places.length > 1 ? places : labelsUnder(spots, width * 0.9, overhang);
}
