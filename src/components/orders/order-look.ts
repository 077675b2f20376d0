import type { Glyph } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Status } from '@/contract/records';

export const STATUS_LOOK: Record<Status, { tone: Tone; glyph: Glyph }> = {
  New: { tone: 'blue', glyph: 'receipt' },
  Processing: { tone: 'violet', glyph: 'hourglass' },
  Delivered: { tone: 'brand', glyph: 'bag-check' },
};
