import type { Device } from '@/contract/device';
import { phone } from '@/device';

import { pickBrowserFile } from './file-picker';
import { browserFiles } from './files';
import { MonthGrid } from './month-grid';
import { browserNotifications } from './notifications';
import { FramedPage } from './page-view';
import { pictureToPdf } from './pdf';
import { promptForContact } from './phone-book';
import { browserScreenLock } from './screen-lock';

const nothing = (): void => undefined;

/** The phone's device, with a stand-in for each ability that a browser lacks. */
export const browserDevice: Device = {
  ...phone,
  async openDatabase() {
    const connection = await phone.openDatabase();
    // The browser's file system has no shared memory, so SQLite allows WAL mode only with this lock.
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
  notifications: browserNotifications,
  screenLock: browserScreenLock,
  printer: { toPdf: pictureToPdf, PageView: FramedPage },
  hasWhatsApp: async () => false,
  // Shown and never followed, since a sample customer's number may be somebody's.
  async openLink(url) {
    alert(url);
    return true;
  },
  files: browserFiles,
  shareText: async (text) => alert(text),
};
