import { RECORD_TYPES, type RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';
import { everyRecord } from '@/db/repos/exported';
import type { Selection } from '@/db/selection';
import { toRow } from '@/lib/envelope';

import { BACKUP_FILE_NAME, BACKUP_FORMAT, type BackupHead } from './backup-format';
import type { ExportPart } from './export-part';

/** Every record with its stamp, one to a line, whatever the period. */
export const backupPart: ExportPart = {
  fileName: BACKUP_FILE_NAME,
  mimeType: 'application/json',
  async open(db, { now }) {
    const selections = new Map<RecordType, Selection<Stored<RecordType>>>();
    for (const type of RECORD_TYPES) selections.set(type, await everyRecord(db, type));
    const head: BackupHead = {
      app: 'kadebook',
      format: BACKUP_FORMAT,
      createdAt: new Date(now).toISOString(),
      rowCount: [...selections.values()].reduce((all, { count }) => all + count, 0),
    };

    return {
      rowCount: head.rowCount,
      async write(emit) {
        emit(`${JSON.stringify(head).slice(0, -1)},"rows":[`, 0);
        let separator = '\n';
        for (const [type, selection] of selections) {
          await selection.eachBatch((records) => {
            const lines = records.map((record) => JSON.stringify(toRow(type, record)));
            emit(separator + lines.join(',\n'), lines.length);
            separator = ',\n';
          });
        }
        emit('\n]}\n', 0);
      },
    };
  },
};
