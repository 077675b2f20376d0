/** What the import's preview says about one line of a file. */
export const importFindings = {
  blank: { en: 'This is empty.', si: 'මෙය හිස්ය.', ta: 'இது வெறுமையாக உள்ளது.' },
  badDate: {
    en: 'Write a real date, with its day, month and year.',
    si: 'නිවැරදි දිනය, මාසය සහ වර්ෂය ලියන්න.',
    ta: 'நாள், மாதம், ஆண்டுடன் சரியான திகதியை எழுதுங்கள்.',
  },
  shifted: {
    en: 'It has more cells than there are headings. Look for a stray comma, as in 1,500.',
    si: 'මාතෘකාවලට වඩා කොටු ඇත. 1,500 වැනි අමතර කොමාවක් තිබේදැයි බලන්න.',
    ta: 'தலைப்புகளைவிடக் கட்டங்கள் அதிகம். 1,500 போல மேலதிக காற்புள்ளி உள்ளதா எனப் பாருங்கள்.',
  },
  aboveHeadings: {
    en: 'It stands above the headings.',
    si: 'එය මාතෘකාවලට ඉහළින් ඇත.',
    ta: 'இது தலைப்புகளுக்கு மேலே உள்ளது.',
  },
  nothingRead: {
    en: 'It has nothing in the columns that are imported.',
    si: 'ආයාත කරන තීරුවල කිසිවක් නැත.',
    ta: 'இறக்குமதியாகும் நிரல்களில் எதுவும் இல்லை.',
  },
  otherCurrency: {
    en: 'Your shop counts in {{currency}}, and amounts are not converted.',
    si: 'ඔබේ ව්‍යාපාරය {{currency}} භාවිත කරයි. මුදල් පරිවර්තනය නොකෙරේ.',
    ta: 'உங்கள் கடை {{currency}}\u00a0இல் உள்ளது. தொகைகள் மாற்றப்படாது.',
  },
  withOrder: {
    en: "Another line of the same order can't be read.",
    si: 'එම ඇණවුමේම වෙනත් පේළියක් කියවිය නොහැක.',
    ta: 'இதே ஆர்டரின் இன்னொரு வரியை வாசிக்க முடியவில்லை.',
  },
  noSuchOrder: {
    en: 'A payment needs exactly one order of its number in the same import.',
    si: 'ගෙවීමකට එම අංකය ඇති එක් ඇණවුමක් මෙම ආයාතයේම තිබිය යුතුය.',
    ta: 'கொடுப்பனவுக்கு அதே இலக்கமுள்ள ஒரே ஆர்டர் இதே இறக்குமதியில் இருக்க வேண்டும்.',
  },
  repeated: {
    en: 'It repeats an earlier line.',
    si: 'එය පෙර පේළියක පිටපතකි.',
    ta: 'இது முந்திய வரியின் பிரதி.',
  },
  twoPrices: {
    en: 'An earlier line gives this item another price.',
    si: 'පෙර පේළියක මෙම අයිතමයට වෙනත් මිලක් ඇත.',
    ta: 'முந்திய வரியில் இந்தப் பொருளுக்கு வேறு விலை உள்ளது.',
  },
  paidTooMuch: {
    en: 'This is more than the order comes to.',
    si: 'මෙය ඇණවුමේ මුළු එකතුවට වඩා වැඩිය.',
    ta: 'இது ஆர்டரின் மொத்தத்தைவிட அதிகம்.',
  },
  partUnknown: {
    en: "It is partly paid, but the file doesn't say how much.",
    si: 'කොටසක් ගෙවා ඇතත් කීයදැයි ගොනුවේ නැත.',
    ta: 'பகுதியளவு செலுத்தப்பட்டது, ஆனால் தொகை கோப்பில் இல்லை.',
  },
  rowsDisagree: {
    en: 'Another line of this order says otherwise. Make them agree, or number them apart.',
    si: 'මෙම ඇණවුමේ වෙනත් පේළියක ඇත්තේ වෙනස් දෙයකි. ඒවා ගළපන්න, නැතහොත් වෙනම අංක දෙන්න.',
    ta: 'இதே ஆர்டரின் இன்னொரு வரி வேறாகச் சொல்கிறது. ஒரே மாதிரி ஆக்குங்கள் அல்லது தனி இலக்கம் கொடுங்கள்.',
  },
  lostLetters: {
    en: 'Its letters were lost in saving. Save the original as Excel (.xlsx) or CSV UTF-8.',
    si: 'සුරැකීමේදී අකුරු නැති වී ඇත. මුල් ගොනුව Excel (.xlsx) හෝ CSV UTF-8 ලෙස සුරකින්න.',
    ta: 'சேமிக்கும்போது எழுத்துகள் இழக்கப்பட்டன. மூலக் கோப்பை Excel (.xlsx) அல்லது CSV UTF-8 ஆகச் சேமியுங்கள்.',
  },
  secondItem: {
    en: 'It has more than one item. Give each item a line of its own.',
    si: 'මෙහි අයිතම එකකට වඩා ඇත. එක් එක් අයිතමයට වෙනම පේළියක් දෙන්න.',
    ta: 'இதில் ஒன்றுக்கு மேற்பட்ட பொருட்கள் உள்ளன. ஒவ்வொன்றையும் தனி வரியில் எழுதுங்கள்.',
  },
  totalRow: {
    en: 'Taken as a total, so it is not imported.',
    si: 'එකතුවක් ලෙස සැලකූ නිසා ආයාත නොකෙරේ.',
    ta: 'மொத்தம் எனக் கருதியதால் இறக்குமதியாகாது.',
  },
  totalDiffers: {
    en: 'The file says {{theirs}}, but Kadebook works out {{ours}}.',
    si: 'ගොනුවේ {{theirs}} ලෙස ඇතත් Kadebook ගණනය {{ours}} වේ.',
    ta: 'கோப்பில் {{theirs}}, ஆனால் Kadebook கணக்கில் {{ours}}.',
  },
  balanceDiffers: {
    en: 'The file says {{theirs}} is owed, but Kadebook works out {{ours}}.',
    si: 'ගොනුවේ ඉතිරිය {{theirs}} වුවත් Kadebook ගණනය {{ours}} වේ.',
    ta: 'கோப்பில் மீதி {{theirs}}, ஆனால் Kadebook கணக்கில் {{ours}}.',
  },
  paymentsDiffer: {
    en: 'Its listed payments come to {{ours}}. One more is added to make {{theirs}}.',
    si: 'ලැයිස්තුවේ ගෙවීම් {{ours}}කි. {{theirs}} වීමට තවත් එකක් එක් කෙරේ.',
    ta: 'பட்டியலிட்ட கொடுப்பனவுகள் {{ours}}. {{theirs}} ஆக்க இன்னொன்று சேர்க்கப்படும்.',
  },
  changedSinceImport: {
    en: 'This order is already here at {{ours}}, and stays so. The file says {{theirs}}.',
    si: 'මෙම ඇණවුම දැනටමත් {{ours}} ලෙස ඇති අතර වෙනස් නොවේ. ගොනුවේ {{theirs}}.',
    ta: 'இந்த ஆர்டர் ஏற்கனவே {{ours}} ஆக உள்ளது; மாறாது. கோப்பில் {{theirs}}.',
  },
  paidSinceImport: {
    en: 'This order is already here with {{ours}} paid. The file says {{theirs}}, so add the rest on the order.',
    si: 'මෙම ඇණවුම දැනටමත් {{ours}} ගෙවූ ලෙස ඇත. ගොනුවේ {{theirs}} නිසා ඉතිරිය ඇණවුමට එක් කරන්න.',
    ta: 'இந்த ஆர்டர் ஏற்கனவே {{ours}} செலுத்தியதாக உள்ளது. கோப்பில் {{theirs}}; மீதியை ஆர்டரில் சேருங்கள்.',
  },
  cancelledSinceImport: {
    en: 'The file says this order is cancelled, but here it stands. Cancel it on the order.',
    si: 'ගොනුවේ මෙම ඇණවුම අවලංගු වුවත් මෙහි එසේ නැත. ඇණවුම විවෘත කර අවලංගු කරන්න.',
    ta: 'கோப்பில் இந்த ஆர்டர் இரத்தாகியுள்ளது; இங்கு இரத்தாகவில்லை. ஆர்டரைத் திறந்து இரத்துசெய்யுங்கள்.',
  },
  sameNumber: {
    en: 'An order of this number and day is already here, and stays as it is.',
    si: 'මෙම අංකය සහ දිනය ඇති ඇණවුමක් දැනටමත් ඇති අතර එය වෙනස් නොවේ.',
    ta: 'இதே இலக்கமும் திகதியும் உள்ள ஆர்டர் ஏற்கனவே உள்ளது; அது மாறாது.',
  },
  lookalike: {
    en: 'An order much like this is already here for the same day.',
    si: 'එම දිනයටම මෙයට සමාන ඇණවුමක් දැනටමත් ඇත.',
    ta: 'அதே திகதியில் இதைப் போன்ற ஆர்டர் ஏற்கனவே உள்ளது.',
  },
  similarCustomer: {
    en: 'A saved customer has this name or number, and this adds another. If they are one person, give both the same name and number first.',
    si: 'මෙම නම හෝ අංකය ඇති ගනුදෙනුකරුවෙක් සිටින අතර තවත් අයෙක් එක් වේ. එකම අය නම් පළමුව නම සහ අංකය සමාන කරන්න.',
    ta: 'இதே பெயர் அல்லது இலக்கத்தில் வாடிக்கையாளர் உள்ளார்; இன்னொருவர் சேர்க்கப்படுவார். ஒருவரே எனில் முதலில் பெயரையும் இலக்கத்தையும் ஒன்றாக்குங்கள்.',
  },
  priceOfLine: {
    en: "The order's own figures show that this is the whole line's price.",
    si: 'ඇණවුමේ ගණන් අනුව මෙය මුළු ප්‍රමාණයේම මිලයි.',
    ta: 'ஆர்டரின் தொகைகளின்படி இது முழு அளவின் விலை.',
  },
  totalKept: {
    en: 'The prices come to {{ours}}. A discount or delivery fee makes it {{theirs}}.',
    si: 'මිල ගණන්වල එකතුව {{ours}}කි. වට්ටමකින් හෝ බෙදාහැරීමේ ගාස්තුවකින් එය {{theirs}} කෙරේ.',
    ta: 'விலைகளின் கூட்டு {{ours}}. தள்ளுபடி அல்லது விநியோகக் கட்டணத்தால் {{theirs}} ஆக்கப்படும்.',
  },
  yearAssumed: {
    en: 'It has no year, so it is taken as {{day}}.',
    si: 'වර්ෂයක් නැති නිසා {{day}} ලෙස ගැනේ.',
    ta: 'ஆண்டு இல்லாததால் {{day}} என எடுக்கப்படும்.',
  },
  priceKept: {
    en: 'Your price of {{ours}} stays. The file says {{theirs}}.',
    si: 'ඔබේ {{ours}} මිල වෙනස් නොවේ. ගොනුවේ {{theirs}}.',
    ta: 'உங்கள் விலை {{ours}} மாறாது. கோப்பில் {{theirs}}.',
  },
  dateFromAbove: {
    en: 'It has no date, so it takes the one above.',
    si: 'දිනයක් නැති නිසා ඉහත දිනය ගැනේ.',
    ta: 'திகதி இல்லாததால் மேலுள்ள திகதி எடுக்கப்படும்.',
  },
  undated: {
    en: 'The sheet has no dates, so this order is dated today.',
    si: 'පත්‍රයේ දින නැති නිසා මෙම ඇණවුමට අද දිනය යෙදේ.',
    ta: 'தாளில் திகதிகள் இல்லாததால் இன்றைய திகதி இடப்படும்.',
  },
  futureDate: {
    en: 'This day is still to come.',
    si: 'මෙම දිනය තවම පැමිණ නැත.',
    ta: 'இந்தத் திகதி இன்னும் வரவில்லை.',
  },
  noCustomer: {
    en: 'It names nobody, so it goes to a walk-in customer.',
    si: 'නමක් නැති නිසා නම නැති ගනුදෙනුකරු යටතේ සටහන් වේ.',
    ta: 'பெயர் இல்லாததால் பெயரில்லா வாடிக்கையாளரின் கீழ் பதியப்படும்.',
  },
  badPhone: {
    en: "A number here is incomplete or doesn't fit, and is not saved.",
    si: 'මෙහි අංකයක් අසම්පූර්ණ හෝ දිග වැඩි නිසා සුරැකෙන්නේ නැත.',
    ta: 'இங்குள்ள ஓர் இலக்கம் முழுமையற்றது அல்லது நீளமானது; சேமிக்கப்படாது.',
  },
  unknownWord: {
    en: "Kadebook doesn't know this word, and goes on without it.",
    si: 'Kadebook මෙම වචනය නොදන්නා නිසා එය නොසලකයි.',
    ta: 'Kadebook\u00a0க்கு இந்தச் சொல் தெரியாததால் அது கருதப்படாது.',
  },
  refundAsDiscount: {
    en: 'This refund is also taken off the total, so that it is not owed again.',
    si: 'නැවත ණයක් නොවන පිණිස මෙම ආපසු ගෙවීම මුළු එකතුවෙන් ද අඩු කෙරේ.',
    ta: 'மீண்டும் கடனாகாதிருக்க, மீளளித்த தொகை மொத்தத்திலும் கழிக்கப்படும்.',
  },
  numberNotKept: {
    en: 'Its notes are full, so the old number is not kept.',
    si: 'සටහන් පිරී ඇති නිසා පැරණි අංකය නොතබයි.',
    ta: 'குறிப்புகள் நிரம்பியதால் பழைய இலக்கம் வைக்கப்படாது.',
  },
};
