export const trial = {
  title: { en: 'Free orders', si: 'නොමිලේ ඇණවුම්', ta: 'இலவச ஆர்டர்கள்' },
  left: {
    en: '{{left}} of {{all}} left',
    si: '{{all}}න් {{left}}ක් ඉතිරියි',
    ta: '{{all}} இல் {{left}} மீதம்',
  },
  paywallTitle: { en: 'Kadebook Pro', si: 'Kadebook Pro', ta: 'Kadebook Pro' },
  paywallBody: {
    en: 'New orders need Pro, a one-time unlock.',
    si: 'අලුත් ඇණවුම් සඳහා Pro අවශ්‍යයි. ගෙවන්නේ එක් වරක් පමණි.',
    ta: 'புதிய ஆர்டர்களுக்கு Pro தேவை. ஒரு தடவை மட்டுமே செலுத்த வேண்டும்.',
  },
  recordsStay: {
    en: 'Your records stay available. You can always see and edit them, and record payments.',
    si: 'ඔබේ වාර්තා එලෙසම පවතී. ඒවා බැලීමට, සංස්කරණයට සහ ගෙවීම් සටහන් කිරීමට සැමවිටම හැක.',
    ta: 'உங்கள் பதிவுகள் அப்படியே இருக்கும். அவற்றை எப்போதும் பார்க்கலாம், திருத்தலாம், கொடுப்பனவுகளைப் பதியலாம்.',
  },
};
