export const customers = {
  new: { en: 'New customer', si: 'අලුත් ගනුදෙනුකරු', ta: 'புதிய வாடிக்கையாளர்' },
  add: { en: 'Add customer', si: 'ගනුදෙනුකරුවෙකු එක් කරන්න', ta: 'வாடிக்கையாளரைச் சேர்' },
  edit: { en: 'Edit customer', si: 'විස්තර සංස්කරණය', ta: 'விவரங்களைத் திருத்து' },
  count_one: {
    en: '{{count, number}} customer',
    si: 'ගනුදෙනුකරුවන් {{count, number}}',
    ta: '{{count, number}} வாடிக்கையாளர்',
  },
  count_other: {
    en: '{{count, number}} customers',
    si: 'ගනුදෙනුකරුවන් {{count, number}}',
    ta: '{{count, number}} வாடிக்கையாளர்கள்',
  },
  searchHint: { en: 'Name or phone', si: 'නම හෝ අංකය', ta: 'பெயர், இலக்கம்' },
  empty: { en: 'No customers yet', si: 'තවම ගනුදෙනුකරුවන් නැත', ta: 'இன்னும் வாடிக்கையாளர்கள் இல்லை' },
  emptyBody: {
    en: 'Customers are saved here as you take their orders.',
    si: 'ඔබ ඇණවුම් ගන්නා විට ගනුදෙනුකරුවන් මෙහි සුරැකේ.',
    ta: 'ஆர்டர் எடுக்கும்போது வாடிக்கையாளர்கள் இங்கே சேமிக்கப்படுவார்கள்.',
  },
  owes: { en: 'Owes', si: 'ගෙවිය යුතුයි', ta: 'நிலுவை' },
  outstanding: { en: 'Outstanding balance', si: 'ලැබිය යුතු මුදල', ta: 'நிலுவைத் தொகை' },
  spent: { en: 'Lifetime spend', si: 'මෙතෙක් මිලදී ගැනීම්', ta: 'இதுவரை வாங்கியது' },
  history: { en: 'Order history', si: 'ඇණවුම් ඉතිහාසය', ta: 'ஆர்டர் வரலாறு' },
  newOrder: {
    en: 'New order for this customer',
    si: 'අලුත් ඇණවුමක් ගන්න',
    ta: 'இவருக்குப் புதிய ஆர்டர்',
  },
  oneOff: {
    en: 'This one-time buyer is not in your customer list.',
    si: 'මෙම ගැනුම්කරු ඔබේ ලැයිස්තුවේ නැත.',
    ta: 'இவர் உங்கள் வாடிக்கையாளர் பட்டியலில் இல்லை.',
  },
  keep: {
    en: 'Keep in the customer list',
    si: 'ගනුදෙනුකරු ලැයිස්තුවේ තබන්න',
    ta: 'வாடிக்கையாளர் பட்டியலில் வை',
  },
  samePhone: {
    en: '{{name}} already has this number',
    si: 'මෙම අංකය දැනටමත් {{name}} සතුයි',
    ta: 'இந்த இலக்கம் ஏற்கனவே {{name}} இடம் உள்ளது',
  },
  deleteTitle: { en: 'Delete {{name}}?', si: '{{name}} මකන්නද?', ta: '{{name}}\u00a0ஐ நீக்கவா?' },
  deleteBody: {
    en: 'Their phone, address and notes go too.',
    si: 'දුරකථන අංකය, ලිපිනය සහ සටහන්ද මැකේ.',
    ta: 'தொலைபேசி, முகவரி, குறிப்புகளும் நீங்கும்.',
  },
  hasOrdersBody: {
    en: 'A customer can be deleted only when none of their orders is left.',
    si: 'ගනුදෙනුකරුවෙකු මැකිය හැක්කේ ඔවුන්ගේ ඇණවුම් කිසිවක් නැති විට පමණි.',
    ta: 'ஆர்டர்கள் எதுவும் இல்லாதபோது மட்டுமே வாடிக்கையாளரை நீக்கலாம்.',
  },
  deleted: { en: '{{name}} deleted', si: '{{name}} මැකුවා', ta: '{{name}} நீக்கப்பட்டார்' },
  noDetails: {
    en: 'No phone or address yet',
    si: 'දුරකථන අංකයක් හෝ ලිපිනයක් තවම නැත',
    ta: 'தொலைபேசி, முகவரி இன்னும் இல்லை',
  },
};
