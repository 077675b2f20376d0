import Papa from 'papaparse';

import { readProfile } from '@/db/repos/profile';
import { currencyOf } from '@/lib/currency';
import { surveyBackup } from '@/transfer/backup-survey';
import { writeExport } from '@/transfer/export';
import { mergeBackup } from '@/transfer/restore';

import { ALL_DAYS } from './shop';

/** The file that an export would hand to the share sheet. */
export async function exportFrom(shop, choice, range = ALL_DAYS, onProgress = undefined) {
  const pieces = [];
  const create = (name, mimeType) => ({
    name,
    mimeType,
    append: (bytes) => pieces.push(Buffer.from(bytes)),
  });
  const currency = currencyOf((await shop.read(readProfile)).currency);
  const scope = { range, currency, now: shop.clock.time };
  const { name, mimeType } = await shop.read(writeExport, { create }, choice, scope, onProgress);
  return { name, mimeType, pieces, bytes: Buffer.concat(pieces) };
}

/** A sheet's rows, by heading. */
export async function sheetOf(shop, choice, range = ALL_DAYS) {
  const text = (await exportFrom(shop, choice, range)).bytes.toString();
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

export const backupOf = async (shop, choice = 'backup') => (await exportFrom(shop, choice)).bytes;

export function picked(content) {
  const bytes = Buffer.from(content);
  const read = async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length));
  return { name: 'DOC-20270107-WA0001', size: bytes.length, read };
}

export async function restoreOn(shop, content, returning = []) {
  const survey = await shop.read(surveyBackup, picked(content));
  return { ...survey, ...(await shop.write(mergeBackup, survey, returning)) };
}
