import { common } from './common';
import { editor } from './editor';
import { items } from './items';
import { money } from './money';
import { payments } from './payments';
import { status } from './status';

/** What a column of an imported sheet can hold, in the words of the forms where they have them. */
export const importFields = {
  customer: editor.customer,
  phone: common.phone,
  address: common.address,
  notes: common.notes,
  saved: editor.savedCustomer,
  item: editor.item,
  quantity: editor.quantity,
  price: editor.unitPrice,
  unit: items.unit,
  active: items.active,
  date: payments.date,
  dueDate: editor.dueDate,
  amount: payments.amount,
  method: payments.method,
  subtotal: money.subtotal,
  discount: money.discount,
  deliveryFee: money.deliveryFee,
  total: money.total,
  advance: editor.advance,
  paid: money.paid,
  balance: money.balance,
  status: status.label,
  company: { en: 'Company', si: 'ආයතනය', ta: 'நிறுவனம்' },
  variant: { en: 'Size or variant', si: 'ප්‍රභේදය', ta: 'வகை' },
  handle: { en: 'Product code', si: 'නිෂ්පාදන කේතය', ta: 'பொருள் குறியீடு' },
  number: { en: 'Order number', si: 'ඇණවුම් අංකය', ta: 'ஆர்டர் இலக்கம்' },
  tax: { en: 'Tax', si: 'බදු', ta: 'வரி' },
  refunded: { en: 'Refunded', si: 'ආපසු ගෙවූ මුදල', ta: 'மீளளித்த தொகை' },
  paymentStatus: { en: 'Payment status', si: 'ගෙවීම් තත්ත්වය', ta: 'கொடுப்பனவு நிலை' },
  paidOn: { en: 'Date paid', si: 'ගෙවූ දිනය', ta: 'செலுத்திய திகதி' },
  cancelledOn: { en: 'Date cancelled', si: 'අවලංගු කළ දිනය', ta: 'இரத்தான திகதி' },
  archived: { en: 'No longer sold', si: 'තවදුරටත් නොවිකුණයි', ta: 'இனி விற்காதது' },
  currency: { en: 'Currency', si: 'මුදල් වර්ගය', ta: 'நாணயம்' },
  orderId: { en: 'Order ID', si: 'ඇණවුම් හැඳුනුම', ta: 'ஆர்டர் அடையாளம்' },
  customerId: { en: 'Customer ID', si: 'ගනුදෙනුකරු හැඳුනුම', ta: 'வாடிக்கையாளர் அடையாளம்' },
  paymentId: { en: 'Payment ID', si: 'ගෙවීම් හැඳුනුම', ta: 'கொடுப்பனவு அடையாளம்' },
};
