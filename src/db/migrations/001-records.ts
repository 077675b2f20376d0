// No foreign keys: a synced child can arrive before its parent.
const synced = `id text primary key, deleted integer not null, updated_at integer not null,
  device_id text not null, seen text not null`;
const listOrder = 'created_at, number, twin';

export const records: string[] = [
  `create table profiles (${synced}, name text not null, phone text, address text,
    currency text not null, receipt_footer text, bank_details text) strict`,

  `create table customers (${synced}, name text not null, phone text, address text, notes text,
    saved integer not null, language text, created_at integer not null,
    name_key text not null, sound_key text not null, phone_key text not null) strict`,
  'create index customers_by_name on customers (name_key, phone_key, saved, deleted, sound_key)',

  `create table items (${synced}, name text not null, default_price integer not null, unit text,
    active integer not null, name_key text not null, sound_key text not null) strict`,
  'create index items_by_name on items (name_key) where not deleted',

  `create table orders (${synced}, number integer not null, customer_id text not null,
    due_date text, created_at integer not null, discount integer not null,
    delivery_fee integer not null, notes text, deliver_to text, cancelled_at integer,
    kept_on_cancelling integer not null, known_payments text not null,
    known_edits text not null) strict`,
  'create index orders_by_number on orders (number)',

  `create table order_statuses (${synced}, status text not null,
    status_changed_at integer not null) strict`,

  `create table order_lines (${synced}, order_id text not null, item_id text, name text not null,
    qty integer not null, unit text, unit_price integer not null, position integer not null,
    amount integer not null, item_key text not null, sold_at integer) strict`,
  'create index lines_by_order on order_lines (order_id)',
  `create index lines_sold on order_lines (sold_at >> 31, item_key, sold_at, qty, amount)
    where sold_at is not null`,

  `create table payments (${synced}, order_id text not null, amount integer not null,
    method text not null, paid_at text not null, note text, created_at integer not null,
    counted integer not null) strict`,
  'create index payments_by_order on payments (order_id)',
  'create index revenue_by_day on payments (paid_at, created_at, method, amount, counted) where counted',

  `create table order_summaries (id text primary key, number integer not null,
    customer_id text not null, due_date text, created_at integer not null, twin integer not null,
    status text not null, quoted integer not null, total integer not null, paid integer not null,
    balance integer not null, payment_status text not null, flaw text, attention text,
    last_paid_at text) strict`,
  'create index summaries_by_number on order_summaries (number)',
  `create index summaries_by_date on order_summaries
    (${listOrder}, status, total, balance, customer_id)`,
  `create index summaries_by_status on order_summaries
    (status, ${listOrder}, payment_status, total, balance)`,
  `create index summaries_by_payment on order_summaries (payment_status, ${listOrder}, status)`,
  `create index summaries_by_customer on order_summaries
    (customer_id, ${listOrder}, status, total, paid, balance, last_paid_at)`,
  `create index debts_by_customer on order_summaries (customer_id, ${listOrder}, balance)
    where balance > 0`,
  `create index summaries_owing on order_summaries (${listOrder}, total, balance) where balance > 0`,
  `create index summaries_needing_attention on order_summaries (attention, ${listOrder})
    where attention is not null`,

  `create table replaced_edits (id text primary key, version text not null,
    replaced_at integer not null) strict`,

  'create table milestones (id text primary key, at integer not null) strict',

  `create table sync_queue (type text not null, id text not null, primary key (type, id))
    strict, without rowid`,
  `create table staged_pages (id integer primary key not null, row_count integer not null,
    rows text not null) strict`,
  'create table set_aside (id text primary key, reason text not null, row text not null) strict',
  `create table sync_state (user_id text, email text, joined integer not null,
    last_pulled_at integer, last_synced_at integer, last_error text) strict`,
  'insert into sync_state (joined) values (false)',

  `create table local_state (next_order_no integer not null, orders_created_count integer not null,
    account_id text, clock_offset integer not null) strict`,
  'insert into local_state values (1, 0, null, 0)',
];
