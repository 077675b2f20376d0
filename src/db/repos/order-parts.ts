import { sql } from 'drizzle-orm';

import type { Stamp } from '@/contract/records';

import type { Db } from '../sql';

/** For each phone, the stamp of its latest edit among an order's status, lines and payments. */
export async function latestEditsIn(db: Db, orderId: string): Promise<Stamp['seen']> {
  const stamps = await db.values<[string, number]>(sql`
    select device_id, max(updated_at) from (
      select device_id, updated_at from order_statuses where id = ${orderId}
      union all select device_id, updated_at from order_lines where order_id = ${orderId}
      union all select device_id, updated_at from payments where order_id = ${orderId}
    ) group by device_id`);
  return Object.fromEntries(stamps);
}
