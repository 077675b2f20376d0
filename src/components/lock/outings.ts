import type { Device } from '@/contract/device';

// Android reports a share sheet, a picker or a prompt as the owner leaving the app.

// There, sharing text resolves just before its sheet opens.
const SHEET_OPENS_WITHIN_MS = 2000;

let underWay = 0;
let textSharedAt = -Infinity;

/** Whether the app itself has opened something of the system's, or is just about to. */
export const isOnOuting = (): boolean =>
  underWay > 0 || Math.abs(Date.now() - textSharedAt) < SHEET_OPENS_WITHIN_MS;

async function outing<T>(work: () => Promise<T>): Promise<T> {
  underWay += 1;
  try {
    return await work();
  } finally {
    underWay -= 1;
  }
}

/** The same device, telling the lock of each ability that opens something over the app. */
export function notingOutings(device: Device): Device {
  const { files, notifications, screenLock } = device;
  return {
    ...device,
    pickFile: () => outing(device.pickFile),
    pickFromPhoneBook: () => outing(device.pickFromPhoneBook),
    shareText(text) {
      textSharedAt = Date.now();
      return outing(() => device.shareText(text));
    },
    files: {
      ...files,
      create(name, mimeType) {
        const file = files.create(name, mimeType);
        return { ...file, share: () => outing(file.share) };
      },
    },
    notifications: {
      ...notifications,
      askToAllow: (topic) => outing(() => notifications.askToAllow(topic)),
    },
    screenLock: { ...screenLock, confirm: (message) => outing(() => screenLock.confirm(message)) },
  };
}
