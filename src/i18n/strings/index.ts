import type { Language } from '@/contract/records';

import { account } from './account';
import { calendar } from './calendar';
import { cancelling } from './cancelling';
import { cloudProblems } from './cloud-problems';
import { collecting } from './collecting';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { day } from './day';
import { editor } from './editor';
import { exporting } from './exporting';
import { help } from './help';
import { importFields } from './import-fields';
import { importFindings } from './import-findings';
import { importing } from './importing';
import { items } from './items';
import { labels } from './labels';
import { lock } from './lock';
import { messages } from './messages';
import { money } from './money';
import { morning } from './morning';
import { orders } from './orders';
import { paste } from './paste';
import { payments } from './payments';
import { phoneBook } from './phone-book';
import { privacy } from './privacy';
import { problems } from './problems';
import { profile } from './profile';
import { progress } from './progress';
import { purchases } from './purchases';
import { receipts } from './receipts';
import { replaced } from './replaced';
import { reports } from './reports';
import { restore } from './restore';
import { shell } from './shell';
import { statements } from './statements';
import { status } from './status';
import { sync } from './sync';
import { trial } from './trial';

/** Each string stands beside its translations, and the type refuses one that lacks any. */
export const STRINGS = {
  account,
  calendar,
  cancelling,
  collecting,
  common,
  customers,
  dashboard,
  day,
  editor,
  exporting,
  help,
  importFields,
  importFindings,
  importing,
  items,
  labels,
  lock,
  messages,
  money,
  morning,
  orders,
  paste,
  payments,
  phoneBook,
  privacy,
  problems: { ...problems, ...cloudProblems },
  profile,
  progress,
  replaced,
  restore,
  purchases,
  reports,
  receipts,
  shell,
  statements,
  status,
  sync,
  trial,
} satisfies Record<string, Record<string, Record<Language, string>>>;
