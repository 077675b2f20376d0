export const money = {
  rupee: { en: 'Rs', si: 'රු.', ta: 'ரூ.' },
  subtotal: { en: 'Subtotal', si: 'උප එකතුව', ta: 'துணைமொத்தம்' },
  discount: { en: 'Discount', si: 'වට්ටම', ta: 'தள்ளுபடி' },
  deliveryFee: { en: 'Delivery fee', si: 'බෙදාහැරීමේ ගාස්තුව', ta: 'விநியோகக் கட்டணம்' },
  total: { en: 'Total', si: 'මුළු එකතුව', ta: 'மொத்தம்' },
  paid: { en: 'Paid', si: 'ගෙවූ මුදල', ta: 'செலுத்தியது' },
  balance: { en: 'Balance', si: 'ඉතිරි මුදල', ta: 'மீதி' },
  balanceOf: { en: 'Balance {{amount}}', si: 'ඉතිරි {{amount}}', ta: 'மீதி {{amount}}' },
};
