import { randomUUID } from 'expo-crypto';

import type { Device } from '@/contract/device';

import { phoneCalendar } from './calendar';
import { openPhoneDatabase } from './database';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { phoneSecrets } from './secrets';

export const phone: Device = {
  openDatabase: openPhoneDatabase,
  newId: randomUUID,
  secrets: phoneSecrets,
  haptics: phoneHaptics,
  calendar: phoneCalendar,
  files: phoneFiles,
};
