import { randomUUID } from 'expo-crypto';

import type { Device } from '@/contract/device';

import { phoneCalendar } from './calendar';
import { openPhoneDatabase } from './database';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { phonePrinter } from './printer';
import { phoneSecrets } from './secrets';
import { phoneHasWhatsApp } from './whatsapp';

export const phone: Device = {
  openDatabase: openPhoneDatabase,
  newId: randomUUID,
  secrets: phoneSecrets,
  haptics: phoneHaptics,
  calendar: phoneCalendar,
  printer: phonePrinter,
  hasWhatsApp: phoneHasWhatsApp,
  files: phoneFiles,
};
