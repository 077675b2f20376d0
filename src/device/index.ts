import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { Device } from '@/contract/device';

import { phoneCalendar } from './calendar';
import { openPhoneDatabase } from './database';
import { pickPhoneFile } from './file-picker';
import { phoneFiles } from './files';
import { phoneHaptics } from './haptics';
import { openPhoneLink } from './links';
import { phoneNetwork } from './network';
import { phoneNotifications } from './notifications';
import { pickFromPhoneBook } from './phone-book';
import { phonePrinter } from './printer';
import { phoneScreenLock } from './screen-lock';
import { phoneSecrets } from './secrets';
import { sharePhoneText } from './text-sharing';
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
  notifications: phoneNotifications,
  screenLock: phoneScreenLock,
  printer: phonePrinter,
  hasWhatsApp: phoneHasWhatsApp,
  openLink: openPhoneLink,
  files: phoneFiles,
  shareText: sharePhoneText,
};
