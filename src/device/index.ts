import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { Device } from '@/contract/device';

import { phoneCalendar } from './calendar';
import { openPhoneDatabase } from './database';
import { pickPhoneFile } from './file-picker';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { phoneNetwork } from './network';
import { pickFromPhoneBook } from './phone-book';
import { phonePrinter } from './printer';
import { phoneSecrets } from './secrets';
import { phoneHasWhatsApp } from './whatsapp';

export const phone: Device = {
  openDatabase: openPhoneDatabase,
  newId: randomUUID,
  pickFile: pickPhoneFile,
  pickFromPhoneBook,
  readClipboard: getStringAsync,
  secrets: phoneSecrets,
  network: phoneNetwork,
  haptics: phoneHaptics,
  calendar: phoneCalendar,
  printer: phonePrinter,
  hasWhatsApp: phoneHasWhatsApp,
  files: phoneFiles,
};
