import {
  exportedCustomers,
  exportedItems,
  exportedLines,
  exportedOrders,
  exportedPayments,
} from '@/db/repos/exported';
import type { Selection } from '@/db/selection';
import type { Db } from '@/db/sql';
import type { Currency } from '@/lib/currency';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';
import type { DayRange } from '@/lib/periods';
import { amountText, quantityText } from '@/lib/typed-number';

import { BYTE_ORDER_MARK, csvLines, textCell } from './csv';
import type { ExportPart } from './export-part';

/** The headings are English in every language, so that formulas and imports can rely on them. */
function sheet<Row>(
  fileName: string,
  select: (db: Db, range: DayRange) => Promise<Selection<Row>>,
  columns: Record<string, (row: Row, currency: Currency) => string>,
): ExportPart {
  const cells = Object.values(columns);
  return {
    fileName,
    mimeType: 'text/csv',
    async open(db, { range, currency }) {
      const selection = await select(db, range);
      const cellsOf = (row: Row): string[] => cells.map((cell) => cell(row, currency));
      return {
        rowCount: selection.count,
        write(emit) {
          emit(BYTE_ORDER_MARK + csvLines([Object.keys(columns)]), 0);
          return selection.eachBatch((rows) => emit(csvLines(rows.map(cellsOf)), rows.length));
        },
      };
    },
  };
}

const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');
const currencyCode = (_: unknown, currency: Currency): string => currency.code;

export const SHEETS = {
  orders: sheet('orders.csv', exportedOrders, {
    'Order number': orderLabel,
    Date: (order) => dayOf(order.createdAt),
    Customer: (order) => textCell(order.customerName),
    Phone: (order) => textCell(order.phone),
    Address: (order) => textCell(order.address),
    Status: (order) => order.status,
    'Due date': (order) => order.dueDate ?? '',
    Subtotal: (order, currency) => amountText(order.subtotal, currency),
    Discount: (order, currency) => amountText(order.discount, currency),
    'Delivery fee': (order, currency) => amountText(order.deliveryFee, currency),
    Total: (order, currency) => amountText(order.total, currency),
    Paid: (order, currency) => amountText(order.paid, currency),
    Balance: (order, currency) => amountText(order.balance, currency),
    Currency: currencyCode,
    'Payment status': (order) => order.paymentStatus,
    Notes: (order) => textCell(order.notes),
    'Order ID': (order) => order.id,
    'Customer ID': (order) => order.customerId,
  }),
  lines: sheet('order-lines.csv', exportedLines, {
    'Order number': orderLabel,
    Date: (line) => dayOf(line.createdAt),
    Customer: (line) => textCell(line.customerName),
    Item: (line) => textCell(line.name),
    Quantity: (line) => quantityText(line.qty),
    Unit: (line) => textCell(line.unit),
    'Unit price': (line, currency) => amountText(line.unitPrice, currency),
    Amount: (line, currency) => amountText(line.amount, currency),
    Currency: currencyCode,
    Status: (line) => line.status,
    'Order ID': (line) => line.orderId,
  }),
  payments: sheet('payments.csv', exportedPayments, {
    Date: (payment) => payment.paidAt,
    'Order number': orderLabel,
    Customer: (payment) => textCell(payment.customerName),
    Amount: (payment, currency) => amountText(payment.amount, currency),
    Currency: currencyCode,
    Method: (payment) => payment.method,
    Note: (payment) => textCell(payment.note),
    'Order ID': (payment) => payment.orderId,
    'Payment ID': (payment) => payment.id,
  }),
  customers: sheet('customers.csv', exportedCustomers, {
    Name: (customer) => textCell(customer.name),
    Phone: (customer) => textCell(customer.phone),
    Address: (customer) => textCell(customer.address),
    Notes: (customer) => textCell(customer.notes),
    Saved: (customer) => yesOrNo(customer.saved),
    Added: (customer) => dayOf(customer.createdAt),
    Orders: (customer) => String(customer.orderCount),
    'Lifetime spend': (customer, currency) => amountText(customer.spent, currency),
    Outstanding: (customer, currency) => amountText(customer.outstanding, currency),
    Currency: currencyCode,
    'Customer ID': (customer) => customer.id,
  }),
  items: sheet('items.csv', exportedItems, {
    Name: (item) => textCell(item.name),
    'Default price': (item, currency) => amountText(item.defaultPrice, currency),
    Currency: currencyCode,
    Unit: (item) => textCell(item.unit),
    Active: (item) => yesOrNo(item.active),
    'Item ID': (item) => item.id,
  }),
};
