export type Tone = 'brand' | 'blue' | 'violet' | 'green' | 'amber' | 'red' | 'neutral';

/** Every ink reaches 4.5:1 on its own tint, on a card and on the page. */
export interface Scheme {
  page: string;
  card: string;
  inset: string;
  /** The groove that a sliding thumb runs in, and the thumb. */
  track: string;
  thumb: string;
  border: string;
  outline: string;
  scrim: string;
  ink: Record<Tone | 'text' | 'muted' | 'onFill' | 'onHero', string>;
  tint: Record<Tone, string>;
}

export const SCHEMES: Record<'light' | 'dark', Scheme> = {
  light: {
    page: '#F5F7FB',
    card: '#FFFFFF',
    inset: '#F1F5F9',
    track: '#E8EDF4',
    thumb: '#FFFFFF',
    border: '#E2E8F0',
    outline: '#CBD5E1',
    scrim: 'rgba(15, 23, 42, 0.45)',
    ink: {
      text: '#0F172A',
      neutral: '#475569',
      muted: '#5B6B82',
      brand: '#0F766E',
      blue: '#1D4ED8',
      violet: '#6D28D9',
      green: '#166534',
      amber: '#92400E',
      red: '#B91C1C',
      onFill: '#FFFFFF',
      onHero: '#FFFFFF',
    },
    tint: {
      neutral: '#F1F5F9',
      brand: '#CCFBF1',
      blue: '#DBEAFE',
      violet: '#EDE9FE',
      green: '#DCFCE7',
      amber: '#FEF3C7',
      red: '#FEE2E2',
    },
  },
  dark: {
    page: '#0B1120',
    card: '#151C2C',
    inset: '#1E2740',
    track: '#1E2740',
    thumb: '#0B1120',
    border: '#26304A',
    outline: '#3A4764',
    scrim: 'rgba(0, 0, 0, 0.6)',
    ink: {
      text: '#F1F5F9',
      neutral: '#CBD5E1',
      muted: '#94A3B8',
      brand: '#2DD4BF',
      blue: '#93C5FD',
      violet: '#C4B5FD',
      green: '#4ADE80',
      amber: '#FBBF24',
      red: '#F87171',
      onFill: '#042F2E',
      onHero: '#FFFFFF',
    },
    tint: {
      neutral: '#1E2740',
      brand: '#0F3836',
      blue: '#1E3A8A',
      violet: '#2E1065',
      green: '#14331F',
      amber: '#3A2A08',
      red: '#3B1416',
    },
  },
};

/** The brand banner, the same in light and dark. */
export const HERO = {
  gradient: ['#0F766E', '#134E4A'],
  tile: 'rgba(4, 47, 46, 0.38)',
  disc: 'rgba(255, 255, 255, 0.06)',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const CORNER = { tile: 8, control: 12, card: 16, hero: 24, round: 999 } as const;
export const SIZE = { target: 44, control: 48, tile: 40, addButton: 60, content: 640 } as const;

export const DEPTH = {
  card: '0 2px 6px rgba(15, 23, 42, 0.06)',
  overlay: '0 10px 24px rgba(15, 23, 42, 0.12)',
} as const;

export const MOTION = { press: 120, slide: 180, enter: 220, pressScale: 0.96 } as const;
