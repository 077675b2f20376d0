import type { Device } from '@/contract/device';
import { phone } from '@/device';

import { pickBrowserFile } from './file-picker';
import { browserFiles } from './files';
import { MonthGrid } from './month-grid';
import { FramedPage } from './page-view';
import { pictureToPdf } from './pdf';
import { promptForContact } from './phone-book';

const nothing = (): void => undefined;

/** The phone's device, with a stand-in for each ability that a browser lacks. */
export const browserDevice: Device = {
  ...phone,
  async openDatabase() {
    const connection = await phone.openDatabase();
    // A browser has no write-ahead log. This keeps the journal file open between writes instead.
    await connection.query('pragma locking_mode = exclusive');
    return connection;
  },
  pickFile: pickBrowserFile,
  pickFromPhoneBook: promptForContact,
  // A refusal gives no text, as on iOS.
  readClipboard: () => navigator.clipboard.readText().catch(() => ''),
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  haptics: { tap: nothing, success: nothing },
  calendar: { kind: 'inline', View: MonthGrid },
  printer: { toPdf: pictureToPdf, PageView: FramedPage },
  hasWhatsApp: async () => false,
  files: browserFiles,
};
