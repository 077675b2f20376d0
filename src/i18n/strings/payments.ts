export const payments = {
  title: { en: 'Payments', si: 'ගෙවීම්', ta: 'கொடுப்பனவுகள்' },
  count_one: {
    en: '{{count, number}} payment',
    si: 'ගෙවීම් {{count, number}}',
    ta: '{{count, number}} கொடுப்பனவு',
  },
  count_other: {
    en: '{{count, number}} payments',
    si: 'ගෙවීම් {{count, number}}',
    ta: '{{count, number}} கொடுப்பனவுகள்',
  },
  none: { en: 'No payments yet', si: 'තවම ගෙවීම් නැත', ta: 'இன்னும் கொடுப்பனவுகள் இல்லை' },
  add: { en: 'Add payment', si: 'ගෙවීමක් එක් කරන්න', ta: 'கொடுப்பனவு சேர்' },
  edit: { en: 'Edit payment', si: 'ගෙවීම සංස්කරණය', ta: 'கொடுப்பனவைத் திருத்து' },
  amount: { en: 'Amount', si: 'මුදල', ta: 'தொகை' },
  method: { en: 'Paid by', si: 'ගෙවූ ආකාරය', ta: 'செலுத்திய முறை' },
  cash: { en: 'Cash', si: 'මුදල්', ta: 'பணம்' },
  bank: { en: 'Bank', si: 'බැංකුව', ta: 'வங்கி' },
  card: { en: 'Card', si: 'කාඩ්පත', ta: 'அட்டை' },
  other: { en: 'Other', si: 'වෙනත්', ta: 'வேறு' },
  date: { en: 'Date', si: 'දිනය', ta: 'திகதி' },
  note: { en: 'Note', si: 'සටහන', ta: 'குறிப்பு' },
  saved: {
    en: 'Payment of {{amount}} saved',
    si: '{{amount}}\u00a0ක ගෙවීම සුරැකුවා',
    ta: '{{amount}} கொடுப்பனவு சேமிக்கப்பட்டது',
  },
  deleted: {
    en: 'Payment of {{amount}} deleted',
    si: '{{amount}}\u00a0ක ගෙවීම මැකුවා',
    ta: '{{amount}} கொடுப்பனவு நீக்கப்பட்டது',
  },
};
