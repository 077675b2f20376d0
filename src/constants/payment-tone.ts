import type { PaymentStatus } from '@/contract/records';

import type { Tone } from './theme';

export const PAYMENT_TONE: Record<PaymentStatus | 'Cancelled', Tone> = {
  Unpaid: 'red',
  Partial: 'amber',
  Paid: 'green',
  Cancelled: 'neutral',
};
