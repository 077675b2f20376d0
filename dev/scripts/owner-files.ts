import type { Download, FileChooser } from '@playwright/test';

import type { Owner } from './owner';

/** Taps what shares a file, which in the preview downloads it. */
export async function fileSharedBy(owner: Owner, button: string | RegExp): Promise<Download> {
  const download = owner.page.waitForEvent('download', { timeout: 0 });
  await owner.tap(button);
  return download;
}

/** Taps what shares a text, which the preview shows in an alert. */
export async function textSharedBy(
  owner: Owner,
  button: Parameters<Owner['tap']>[0],
): Promise<string> {
  const reading = owner.page.waitForEvent('dialog').then(async (alert) => {
    await alert.dismiss();
    return alert.message();
  });
  const [text] = await Promise.all([reading, owner.tap(button)]);
  return text;
}

export async function pickWith(
  owner: Owner,
  button: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = owner.page.waitForEvent('filechooser');
  await owner.tap(button);
  await (await chooser).setFiles(file);
}
