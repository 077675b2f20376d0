import type { Language } from '@/contract/records';

import { calendar } from './calendar';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { editor } from './editor';
import { items } from './items';
import { money } from './money';
import { orders } from './orders';
import { payments } from './payments';
import { problems } from './problems';
import { profile } from './profile';
import { receipts } from './receipts';
import { shell } from './shell';
import { status } from './status';
import { trial } from './trial';

/** Each string stands beside its translations, and the type refuses one that lacks any. */
export const STRINGS = {
  calendar,
  common,
  customers,
  dashboard,
  editor,
  items,
  money,
  orders,
  payments,
  problems,
  profile,
  receipts,
  shell,
  status,
  trial,
} satisfies Record<string, Record<string, Record<Language, string>>>;
