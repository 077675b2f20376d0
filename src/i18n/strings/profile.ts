export const profile = {
  tagline: {
    en: 'Orders, customers and payments, quicker than a notebook',
    si: 'ඇණවුම්, ගනුදෙනුකරුවන් සහ ගෙවීම්, පොතකට වඩා ඉක්මනින්',
    ta: 'ஆர்டர்கள், வாடிக்கையாளர்கள், கொடுப்பனவுகள்: கொப்பியை விட விரைவாக',
  },
  start: { en: 'Start', si: 'අරඹන්න', ta: 'தொடங்கு' },
  noSignIn: {
    en: 'No sign-in needed. Works without internet.',
    si: 'ගිණුමක් අවශ්‍ය නැත. අන්තර්ජාලය නැතිවත් වැඩ කරයි.',
    ta: 'கணக்கு தேவையில்லை. இணையம் இல்லாமலும் இயங்கும்.',
  },
  yourBusiness: { en: 'Your business', si: 'ඔබේ ව්‍යාපාරය', ta: 'உங்கள் வணிகம்' },
  title: { en: 'Business profile', si: 'ව්‍යාපාර විස්තර', ta: 'வணிக விவரம்' },
  businessName: { en: 'Business name', si: 'ව්‍යාපාරයේ නම', ta: 'வணிகப் பெயர்' },
  currency: { en: 'Currency', si: 'මුදල් වර්ගය', ta: 'நாணயம்' },
  currencySearch: { en: 'Name or code', si: 'නම හෝ කේතය', ta: 'பெயர், குறியீடு' },
  forReceipts: {
    en: 'Optional, for receipts',
    si: 'කැමති නම් පමණක්',
    ta: 'விரும்பினால்',
  },
  receipts: { en: 'On receipts', si: 'ලදුපත්වල', ta: 'இரசீதுகளில்' },
  receiptFooter: { en: 'Receipt footer', si: 'ලදුපතේ අවසාන සටහන', ta: 'இரசீதின் அடிக்குறிப்பு' },
  receiptFooterHint: { en: 'Such as a thank-you', si: 'ස්තුති කිරීමක් වැනි දෙයක්', ta: 'உதாரணம்: நன்றி' },
  changeCurrencyTitle: {
    en: 'Change the currency to {{code}}?',
    si: 'මුදල් වර්ගය {{code}} ලෙස වෙනස් කරන්නද?',
    ta: 'நாணயத்தை {{code}} ஆக மாற்றவா?',
  },
  changeCurrencyBody: {
    en: 'Amounts are not converted: {{before}} will show as {{after}}.',
    si: 'මුදල් පරිවර්තනය නොවේ: {{before}} පෙන්වන්නේ {{after}} ලෙසයි.',
    ta: 'தொகைகள் மாற்றப்படாது: {{before}} என்பது {{after}} எனக் காட்டப்படும்.',
  },
  changeCurrency: { en: 'Change currency', si: 'මුදල් වර්ගය වෙනස් කරන්න', ta: 'நாணயத்தை மாற்று' },
  language: { en: 'Language', si: 'භාෂාව', ta: 'மொழி' },
  languageHint: {
    en: 'Names and notes stay as you typed them.',
    si: 'නම් සහ සටහන් ඔබ ලියූ ලෙසම පවතී.',
    ta: 'பெயர்களும் குறிப்புகளும் நீங்கள் எழுதியபடியே இருக்கும்.',
  },
  settings: { en: 'Settings', si: 'සැකසුම්', ta: 'அமைப்புகள்' },
  summary: {
    en: 'Name, currency and contact details',
    si: 'නම, මුදල් වර්ගය සහ ඇමතුම් විස්තර',
    ta: 'பெயர், நாணயம், தொடர்பு விவரங்கள்',
  },
};
