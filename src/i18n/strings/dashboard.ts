export const dashboard = {
  revenue: { en: 'Revenue collected', si: 'ලැබුණු ආදායම', ta: 'கிடைத்த வருமானம்' },
  orderValue: { en: 'Value of orders', si: 'ඇණවුම්වල වටිනාකම', ta: 'ஆர்டர் பெறுமதி' },
  outstanding: { en: 'Total outstanding', si: 'ලැබිය යුතු මුළු මුදල', ta: 'மொத்த நிலுவை' },
  ordersTaken: { en: 'Orders taken', si: 'ගත් ඇණවුම්', ta: 'எடுத்த ஆர்டர்கள்' },
  attention: { en: 'Needs attention', si: 'අවධානය අවශ්‍යයි', ta: 'கவனிக்க வேண்டியவை' },
  collect: { en: 'Collect', si: 'මුදල් ගන්න', ta: 'வசூலி' },
  allDone: { en: 'All caught up', si: 'සියල්ල අවසන්', ta: 'எல்லாம் முடிந்தது' },
  allDoneBody: {
    en: 'Every order is delivered and paid.',
    si: 'සියලු ඇණවුම් භාර දී, මුදල් ලැබී ඇත.',
    ta: 'எல்லா ஆர்டர்களும் வழங்கப்பட்டு, பணமும் கிடைத்துவிட்டது.',
  },
  nobodyOwes: {
    en: 'Nobody owes you anything',
    si: 'කිසිවෙකු ඔබට ණය නැත',
    ta: 'யாரிடமும் நிலுவை இல்லை',
  },
  nobodyOwesBody: {
    en: 'Orders with a balance will show here.',
    si: 'ඉතිරි මුදලක් ඇති ඇණවුම් මෙහි පෙන්වයි.',
    ta: 'மீதி உள்ள ஆர்டர்கள் இங்கே தெரியும்.',
  },
  nothingInPeriod: {
    en: 'Nothing in this period',
    si: 'මෙම කාලය තුළ කිසිවක් නැත',
    ta: 'இந்தக் காலத்தில் எதுவும் இல்லை',
  },
  nothingInPeriodBody: {
    en: 'Go back and choose a longer period.',
    si: 'ආපසු ගොස් දිගු කාලයක් තෝරන්න.',
    ta: 'பின்சென்று நீண்ட காலத்தைத் தெரிவுசெய்யுங்கள்.',
  },
};
