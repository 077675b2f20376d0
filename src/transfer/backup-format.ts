import * as z from 'zod';

export const BACKUP_FILE_NAME = 'backup.json';

/** The layout that this release writes. Every later one keeps `app`, `format` and `rows`. */
export const BACKUP_FORMAT = 1;

/** For the file as picked, and again once unzipped. */
export const BACKUP_LIMIT_GB = 1;

export const backupMarkSchema = z.object({
  app: z.literal('kadebook'),
  format: z.int().positive(),
});

/** All that a backup holds beside its `rows`. */
export const backupHeadSchema = backupMarkSchema.extend({
  createdAt: z.iso.datetime({ offset: true }),
  rowCount: z.int().nonnegative(),
});

export type BackupHead = z.infer<typeof backupHeadSchema>;
