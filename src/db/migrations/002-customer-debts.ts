// Triggers keep `customer_debts` equal to the positive balances in `order_summaries`, grouped by
// customer, so that Who owes and the outstanding total read one row for each debtor.

const addNewBalance = `insert into customer_debts (customer_id, outstanding, debt_count)
  select new.customer_id, new.balance, 1 where new.balance > 0
  on conflict (customer_id) do update
  set outstanding = outstanding + excluded.outstanding, debt_count = debt_count + 1;`;

const subtractOldBalance = `update customer_debts
  set outstanding = outstanding - old.balance, debt_count = debt_count - 1
  where customer_id = old.customer_id and old.balance > 0;
  delete from customer_debts where customer_id = old.customer_id and debt_count = 0;`;

export const customerDebts: string[] = [
  `create table customer_debts (customer_id text primary key, outstanding integer not null,
    debt_count integer not null) strict, without rowid`,
  'create index customer_debts_by_amount on customer_debts (outstanding)',
  `insert into customer_debts select customer_id, sum(balance), count(*) from order_summaries
    where balance > 0 group by customer_id`,

  `create trigger customer_debts_after_insert after insert on order_summaries
    when new.balance > 0 begin ${addNewBalance} end`,
  `create trigger customer_debts_after_update after update on order_summaries
    when old.balance > 0 or new.balance > 0 begin ${subtractOldBalance} ${addNewBalance} end`,
  `create trigger customer_debts_after_delete after delete on order_summaries
    when old.balance > 0 begin ${subtractOldBalance} end`,
];
