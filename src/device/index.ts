import { randomUUID } from 'expo-crypto';

import type { Device } from '@/contract/device';

import { phoneCalendar } from './calendar';
import { openPhoneDatabase } from './database';
import { pickPhoneFile } from './file-picker';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { openPhoneLink } from './links';
import { phoneNetwork } from './network';
import { phonePrinter } from './printer';
import { phoneSecrets } from './secrets';
import { sharePhoneText } from './text-sharing';
import { phoneHasWhatsApp } from './whatsapp';

export const phone: Device = {
  openDatabase: openPhoneDatabase,
  newId: randomUUID,
  pickFile: pickPhoneFile,
  secrets: phoneSecrets,
  network: phoneNetwork,
  haptics: phoneHaptics,
  calendar: phoneCalendar,
  printer: phonePrinter,
  hasWhatsApp: phoneHasWhatsApp,
  openLink: openPhoneLink,
  files: phoneFiles,
  shareText: sharePhoneText,
};
