export const receipts = {
  title: { en: 'Receipt #{{number}}', si: 'ලදුපත #{{number}}', ta: 'இரசீது #{{number}}' },
  fileName: {
    en: 'Receipt {{number}} - {{business}}',
    si: 'ලදුපත {{number}} - {{business}}',
    ta: 'இரசீது {{number}} - {{business}}',
  },
  rate: { en: 'Quantity × price', si: 'ප්‍රමාණය × මිල', ta: 'அளவு × விலை' },
  howToPay: { en: 'How to pay', si: 'ගෙවන ආකාරය', ta: 'செலுத்தும் முறை' },
  generate: { en: 'Generate receipt', si: 'ලදුපත සාදන්න', ta: 'இரசீதை உருவாக்கு' },
  shareReceipt: { en: 'Share receipt', si: 'ලදුපත යවන්න', ta: 'இரசீதைப் பகிர்' },
  share: { en: 'Share', si: 'බෙදාගන්න', ta: 'பகிர்' },
  shareToWhatsApp: {
    en: 'Share to WhatsApp',
    si: 'WhatsApp මගින් යවන්න',
    ta: 'WhatsApp\u00a0இல் பகிர்',
  },
  language: {
    en: 'Language for this customer',
    si: 'මෙම ගනුදෙනුකරුගේ භාෂාව',
    ta: 'இந்த வாடிக்கையாளரின் மொழி',
  },
  failed: {
    en: "Couldn't create receipt",
    si: 'ලදුපත සෑදීමට නොහැකි විය',
    ta: 'இரசீதை உருவாக்க முடியவில்லை',
  },
  failedBody: {
    en: 'Your records are safe. Close some other apps, and try again.',
    si: 'ඔබේ දත්ත සුරක්ෂිතයි. වෙනත් යෙදුම් කිහිපයක් වසා නැවත උත්සාහ කරන්න.',
    ta: 'உங்கள் பதிவுகள் பாதுகாப்பாக உள்ளன. வேறு சில செயலிகளை மூடிவிட்டு மீண்டும் முயலுங்கள்.',
  },
  bankDetails: { en: 'Bank details', si: 'බැංකු විස්තර', ta: 'வங்கி விவரங்கள்' },
  bankDetailsHint: {
    en: 'Bank, branch, name and account number',
    si: 'බැංකුව, ශාඛාව, නම සහ ගිණුම් අංකය',
    ta: 'வங்கி, கிளை, பெயர், கணக்கு இலக்கம்',
  },
  bankDetailsUse: {
    en: 'Shown on a receipt while it has a balance to pay.',
    si: 'ගෙවීමට මුදලක් ඉතිරිව ඇති විට ලදුපතේ පෙන්වයි.',
    ta: 'செலுத்த மீதி இருக்கும்போது இரசீதில் காட்டப்படும்.',
  },
};
