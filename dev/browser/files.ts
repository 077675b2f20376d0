import type { Files } from '@/contract/device';
import { storableName } from '@/device/file-name';

/** A browser has no share sheet, so sharing downloads the file. */
export const browserFiles: Files = {
  create(name, type) {
    const parts: Blob[] = [];
    return {
      append: (bytes) => void parts.push(new Blob([bytes.slice()])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: storableName(name) }).click();
        URL.revokeObjectURL(href);
      },
    };
  },
};
