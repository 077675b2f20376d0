import type { Plan } from '@/contract/api';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const TEST_PASSWORD = 'kadebook-dev';

export const TEST_LOGINS: Record<string, Plan> = {
  'cloud@kadebook.test': { proUnlocked: true, cloudExpiresAt: Date.now() + YEAR_MS },
  'lapsed@kadebook.test': { proUnlocked: true, cloudExpiresAt: Date.now() - YEAR_MS },
  'free@kadebook.test': { proUnlocked: false, cloudExpiresAt: null },
};
