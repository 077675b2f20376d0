export type Weight = 'regular' | 'semibold' | 'bold';
export type Script = 'latin' | 'sinhala' | 'tamil';

export const TYPE_SCALE = {
  figure: { size: 34, weight: 'bold' },
  title: { size: 26, weight: 'bold' },
  headline: { size: 20, weight: 'bold' },
  heading: { size: 17, weight: 'semibold' },
  strong: { size: 15, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  label: { size: 13, weight: 'semibold' },
  caption: { size: 13, weight: 'regular' },
  tab: { size: 11, weight: 'semibold' },
} as const satisfies Record<string, { size: number; weight: Weight }>;

export type TextRole = keyof typeof TYPE_SCALE;

export const FACES = {
  latin: { regular: 'Inter-400', semibold: 'Inter-600', bold: 'Inter-700' },
  sinhala: { regular: 'Sinhala-400', semibold: 'Sinhala-600', bold: 'Sinhala-600' },
  tamil: { regular: 'Tamil-400', semibold: 'Tamil-600', bold: 'Tamil-600' },
} as const satisfies Record<Script, Record<Weight, string>>;
