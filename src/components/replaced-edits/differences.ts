import type { ParseKeys, TFunction } from 'i18next';

import type { RecordType } from '@/contract/record-types';
import type { Day, Language, PaymentMethod, Status, Stored } from '@/contract/records';
import type { ReplacedEdit } from '@/db/repos/replaced-edits';
import { LANGUAGE_NAMES } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { differingFields, type OwnersField } from '@/lib/conflicts';

export interface Difference {
  label: string;
  ours: string;
  current: string;
}

interface Words {
  t: TFunction;
  format: Formatter;
}

type Versions = Omit<ReplacedEdit, 'id' | 'order'>;
type Field = { [T in RecordType]: OwnersField<T> }[RecordType];
type Show<Value> = (value: Value, words: Words, edit: Versions) => string;
type Wording = readonly [label: ParseKeys, show: Show<never>];

const text: Show<string> = (value) => value;
const money: Show<number> = (amount, { format }) => format.money(amount);
const day: Show<Day> = (value, { format }) => format.day(value);
const yesOrNo: Show<boolean> = (value, { t }) => t(value ? 'replaced.yes' : 'replaced.no');
const quantity: Show<number> = (qty, { format }) => format.quantity(qty);
const status: Show<Status> = (value, { t }) => t(`status.${value}`);
const method: Show<PaymentMethod> = (value, { t }) => t(`payments.${value}`);
const language: Show<Language> = (code) => LANGUAGE_NAMES[code];
const customer: Show<string> = (id, { t }, { customerNames }) =>
  customerNames[id] ?? t('orders.unknownCustomer');

/** A new field of a record does not compile until it has its words here. */
const FIELD_WORDING: Record<Field, Wording> & Record<string, Wording> = {
  active: ['items.active', yesOrNo],
  address: ['common.address', text],
  amount: ['payments.amount', money],
  bankDetails: ['replaced.bankDetails', text],
  cancelledAt: ['status.Cancelled', yesOrNo],
  currency: ['profile.currency', text],
  customerId: ['editor.customer', customer],
  defaultPrice: ['items.price', money],
  deliverTo: ['common.address', text],
  deliveryFee: ['money.deliveryFee', money],
  discount: ['money.discount', money],
  dueDate: ['editor.dueDate', day],
  language: ['profile.language', language],
  method: ['payments.method', method],
  name: ['common.name', text],
  note: ['payments.note', text],
  notes: ['common.notes', text],
  paidAt: ['payments.date', day],
  phone: ['common.phone', text],
  qty: ['editor.quantity', quantity],
  receiptFooter: ['profile.receiptFooter', text],
  saved: ['editor.savedCustomer', yesOrNo],
  status: ['status.label', status],
  unit: ['items.unit', text],
  unitPrice: ['editor.unitPrice', money],
};

/** Where this phone's version and the current one differ, as the forms would put it. */
export function differencesIn(edit: Versions, words: Words): Difference[] {
  const { type, ours, current } = edit;
  const { t } = words;
  const compare = (label: ParseKeys, show: (version: Stored<RecordType>) => string) => ({
    label: t(label),
    ours: show(ours),
    current: show(current),
  });

  const fields: Field[] = differingFields(type, ours, current);
  const differences = fields.map((field) => {
    const [label, show] = FIELD_WORDING[field];
    return compare(label, (version) => {
      const value = version[field as keyof typeof version];
      return value === null && show !== yesOrNo
        ? t('replaced.empty')
        : show(value as never, words, edit);
    });
  });
  if (ours.deleted === current.deleted) return differences;
  return [
    compare('replaced.keptOrDeleted', ({ deleted }) =>
      t(deleted ? 'replaced.deleted' : 'replaced.kept'),
    ),
    ...differences,
  ];
}
