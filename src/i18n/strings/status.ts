export const status = {
  label: { en: 'Status', si: 'තත්ත්වය', ta: 'நிலை' },
  all: { en: 'All', si: 'සියල්ල', ta: 'எல்லாம்' },
  New: { en: 'New', si: 'අලුත්', ta: 'புதியது' },
  Processing: { en: 'Processing', si: 'සැකසෙමින්', ta: 'தயாராகிறது' },
  Delivered: { en: 'Delivered', si: 'භාර දී ඇත', ta: 'வழங்கியது' },
  Unpaid: { en: 'Unpaid', si: 'නොගෙවූ', ta: 'செலுத்தாதது' },
  Partial: { en: 'Partial', si: 'කොටසක් ගෙවූ', ta: 'பகுதியளவு' },
  Paid: { en: 'Paid', si: 'ගෙවා ඇත', ta: 'செலுத்தியது' },
  overdue: { en: 'Overdue', si: 'ප්‍රමාදයි', ta: 'தாமதம்' },
  markProcessing: { en: 'Mark Processing', si: 'වැඩ අරඹන්න', ta: 'தொடங்கு' },
  markDelivered: { en: 'Mark Delivered', si: 'භාර දුන්නා', ta: 'வழங்கிவிட்டேன்' },
  backTo: { en: 'Back to {{status}}', si: 'ආපසු: {{status}}', ta: 'மீண்டும்: {{status}}' },
  moved: {
    en: 'Order #{{number}} is now {{status}}',
    si: 'ඇණවුම #{{number}}: {{status}}',
    ta: 'ஆர்டர் #{{number}}: {{status}}',
  },
};
