export const messages = {
  hello: { en: 'Hello {{name}},', si: 'ආයුබෝවන් {{name}},', ta: 'வணக்கம் {{name}},' },
  reminder: {
    en: 'This is a friendly reminder of your balance with {{business}}.',
    si: '{{business}} වෙත ගෙවීමට ඉතිරිව ඇති මුදල ගැන කාරුණික මතක් කිරීමකි.',
    ta: '{{business}} இற்குச் செலுத்த வேண்டிய மீதி பற்றிய அன்பான நினைவூட்டல் இது.',
  },
  moreOrders: {
    en: '{{orders}} more orders',
    si: 'තවත් ඇණවුම් {{orders}}ක්',
    ta: 'மேலும் {{orders}} ஆர்டர்கள்',
  },
  toPay: { en: 'Balance to pay', si: 'ගෙවිය යුතු මුදල', ta: 'செலுத்த வேண்டிய தொகை' },
  replyToPay: {
    en: 'Please reply to arrange the payment.',
    si: 'ගෙවීම ගැන කතා කිරීමට කරුණාකර පිළිතුරක් එවන්න.',
    ta: 'பணம் செலுத்த ஏற்பாடு செய்ய, தயவுசெய்து பதில் அனுப்புங்கள்.',
  },
  alreadyPaid: {
    en: 'If you have already paid, please let us know. Thank you!',
    si: 'ඔබ දැනටමත් ගෙවා ඇත්නම් කරුණාකර අපට දන්වන්න. ස්තුතියි!',
    ta: 'ஏற்கனவே செலுத்தியிருந்தால் தயவுசெய்து எங்களுக்குத் தெரிவியுங்கள். நன்றி!',
  },
  confirmed: {
    en: 'Your order with {{business}} is confirmed. Thank you!',
    si: '{{business}} වෙත ඔබ කළ ඇණවුම තහවුරු කළා. ස්තුතියි!',
    ta: '{{business}} இல் உங்கள் ஆர்டர் உறுதிசெய்யப்பட்டது. நன்றி!',
  },
};
