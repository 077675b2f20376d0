import type { Glyph } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Stage } from '@/contract/records';

export const STATUS_LOOK: Record<Stage, { tone: Tone; glyph: Glyph }> = {
  New: { tone: 'blue', glyph: 'receipt' },
  Processing: { tone: 'violet', glyph: 'hourglass' },
  Delivered: { tone: 'brand', glyph: 'bag-check' },
  Cancelled: { tone: 'neutral', glyph: 'close-circle' },
};
