import { TABLES } from './phone';

// The simulation's own record of what owners did, and what each had in front of them at the time.
// Triggers take it straight from the tables, so it trusts neither stamps nor `seen` to rank edits.

const NOT_CHOSEN_BY_OWNERS = [
  ...['id', 'updated_at', 'device_id', 'seen', 'created_at', 'status_changed_at', 'number'],
  ...['known_payments', 'known_edits', 'kept_on_cancelling'],
  ...['item_id', 'order_id', 'position', 'counted', 'sold_at'],
];

export const versionName = (type, id, deviceId, updatedAt) =>
  `${type}/${id} by ${deviceId} at ${updatedAt}`;

const contentSql = new Map();

/** SQL for what an owner would see of a record. All deleted ones look alike. */
export function contentOf(phone, table, row) {
  if (!contentSql.has(table)) {
    const columns = phone
      .select(`select name from pragma_table_info('${table}')`)
      .map(({ name }) => `ROW.${name}`)
      .filter((name) => !NOT_CHOSEN_BY_OWNERS.includes(name.slice(4)) && !name.endsWith('_key'));
    contentSql.set(
      table,
      `iif(ROW.deleted, 'deleted', json_array(${columns.join().replace('cancelled_at', '$& is null')}))`,
    );
  }
  return contentSql.get(table).replaceAll('ROW', row);
}

export function watchEdits(phone) {
  phone.select(
    'create temp table if not exists edits (type, id, device, at, content, old_device, old_at)',
  );
  phone.select('create temp table if not exists owner (device_id)');
  phone.select('delete from owner');
  phone.select('insert into owner values (?)', [phone.deviceId]);
  for (const [type, table] of Object.entries(TABLES)) {
    const edit = `'${type}', new.id, new.device_id, new.updated_at, ${contentOf(phone, table, 'new')}`;
    for (const [event, before] of [
      ['insert', 'null, null'],
      ['update of updated_at', 'old.device_id, old.updated_at'],
    ]) {
      phone.select(`create temp trigger if not exists "${event} ${table}" after ${event} on ${table}
        when new.device_id in owner begin insert into edits values (${edit}, ${before}); end`);
    }
  }
}

export function createLedger() {
  const versions = new Map();
  const edits = new Map();
  const superseded = new Set();

  function collect(phone) {
    return phone.select('delete from edits returning *').map((row) => {
      const version = { ...row, name: versionName(row.type, row.id, row.device, row.at) };
      versions.set(version.name, version);
      return version;
    });
  }

  return {
    /** All that any phone stamped: its owner's edits, and profiles that it adopted. */
    versions,
    edits,
    /** Versions that an owner had on their phone when they changed the record. */
    superseded,
    /** Versions that an owner has dealt with under Replaced edits. */
    reviewed: new Set(),
    collect,

    /** Whatever the phone stamps between this and the returned call is its owner's doing. */
    open(phone) {
      collect(phone);
      const paymentsInView = phone.select('select id from payments').map(({ id }) => id);
      return () => {
        for (const edit of collect(phone)) {
          edits.set(edit.name, { ...edit, paymentsInView });
          superseded.add(versionName(edit.type, edit.id, edit.old_device, edit.old_at));
        }
      };
    },
  };
}
