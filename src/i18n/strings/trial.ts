export const trial = {
  title: { en: 'Free orders', si: 'නොමිලේ ඇණවුම්', ta: 'இலவச ஆர்டர்கள்' },
  left: {
    en: '{{left}} of {{all}} left',
    si: '{{all}}න් {{left}}ක් ඉතිරියි',
    ta: '{{all}}\u00a0இல் {{left}} மீதம்',
  },
  paywallTitle: { en: 'Kadebook Pro', si: 'Kadebook Pro', ta: 'Kadebook Pro' },
  getPro: { en: 'Get Pro', si: 'Pro ගන්න', ta: 'Pro பெறு' },
  recordsStay: {
    en: 'Your records stay available. You can always see and edit them, record payments, share receipts and export.',
    si: 'ඔබේ දත්ත එලෙසම පවතී. ඒවා බැලීමට, සංස්කරණයට, ගෙවීම් සටහන් කිරීමට, ලදුපත් යැවීමට සහ නිර්යාත කිරීමට සැමවිටම හැක.',
    ta: 'உங்கள் பதிவுகள் அப்படியே இருக்கும். அவற்றை எப்போதும் பார்க்கலாம், திருத்தலாம், கொடுப்பனவுகளைப் பதியலாம், இரசீதுகளைப் பகிரலாம், ஏற்றுமதி செய்யலாம்.',
  },
};
