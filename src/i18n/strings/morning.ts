export const morning = {
  title: { en: 'Morning notification', si: 'උදෑසන දැනුම්දීම', ta: 'காலை அறிவிப்பு' },
  off: { en: 'Off', si: 'අක්‍රියයි', ta: 'இயக்கத்தில் இல்லை' },
  tellMe: { en: 'Tell me what is due', si: 'භාර දීමට ඇති දේ දන්වන්න', ta: 'வழங்க வேண்டியதை அறிவி' },
  tellMeHint: {
    en: 'One notification on each morning that has orders due. It names no customer.',
    si: 'භාර දීමට ඇණවුම් ඇති සෑම උදෑසනකම එක් දැනුම්දීමක්. ගනුදෙනුකරුවන්ගේ නම් නොපෙන්වයි.',
    ta: 'ஆர்டர் வழங்க வேண்டிய ஒவ்வொரு காலையிலும் ஓர் அறிவிப்பு. வாடிக்கையாளர் பெயர் காட்டப்படாது.',
  },
  time: { en: 'Time', si: 'වේලාව', ta: 'நேரம்' },
  blocked: {
    en: 'This phone blocks notifications from Kadebook.',
    si: 'මෙම දුරකථනය Kadebook දැනුම්දීම් අවහිර කරයි.',
    ta: 'இந்தத் தொலைபேசி Kadebook அறிவிப்புகளைத் தடுக்கிறது.',
  },
  openSettings: { en: 'Open settings', si: 'සැකසුම් විවෘත කරන්න', ta: 'அமைப்புகளைத் திற' },
  due_one: {
    en: '{{count, number}} order is due today',
    si: 'අද ඇණවුම් {{count, number}}ක් භාර දීමට ඇත',
    ta: 'இன்று {{count, number}} ஆர்டர் வழங்க வேண்டும்',
  },
  due_other: {
    en: '{{count, number}} orders are due today',
    si: 'අද ඇණවුම් {{count, number}}ක් භාර දීමට ඇත',
    ta: 'இன்று {{count, number}} ஆர்டர்கள் வழங்க வேண்டும்',
  },
  overdue_one: {
    en: '{{count, number}} more is overdue.',
    si: 'තවත් {{count, number}}ක් ප්‍රමාදයි.',
    ta: 'மேலும் {{count, number}} தாமதமாகியுள்ளது.',
  },
  overdue_other: {
    en: '{{count, number}} more are overdue.',
    si: 'තවත් {{count, number}}ක් ප්‍රමාදයි.',
    ta: 'மேலும் {{count, number}} தாமதமாகியுள்ளன.',
  },
  tapToSee: {
    en: 'Tap to see the list.',
    si: 'ලැයිස්තුව බැලීමට ඔබන්න.',
    ta: 'பட்டியலைப் பார்க்க அழுத்துங்கள்.',
  },
};
