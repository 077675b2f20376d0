export const problems = {
  nameRequired: { en: 'Enter a name', si: 'නමක් ලියන්න', ta: 'பெயரை எழுதுங்கள்' },
  nameTooLong: {
    en: 'A name can have at most {{nameLength}} characters',
    si: 'නමකට අකුරු {{nameLength}}කට වඩා තිබිය නොහැක',
    ta: 'பெயரில் அதிகபட்சம் {{nameLength}} எழுத்துகள் இருக்கலாம்',
  },
  noteTooLong: {
    en: 'This can have at most {{noteLength}} characters',
    si: 'මෙයට අකුරු {{noteLength}}කට වඩා තිබිය නොහැක',
    ta: 'இதில் அதிகபட்சம் {{noteLength}} எழுத்துகள் இருக்கலாம்',
  },
  addressTooLong: {
    en: 'An address can have at most {{addressLength}} characters',
    si: 'ලිපිනයකට අකුරු {{addressLength}}කට වඩා තිබිය නොහැක',
    ta: 'முகவரியில் அதிகபட்சம் {{addressLength}} எழுத்துகள் இருக்கலாம்',
  },
  unitTooLong: {
    en: 'A unit can have at most {{unitLength}} characters',
    si: 'ඒකකයකට අකුරු {{unitLength}}කට වඩා තිබිය නොහැක',
    ta: 'அலகில் அதிகபட்சம் {{unitLength}} எழுத்துகள் இருக்கலாம்',
  },
  phoneInvalid: {
    en: 'Enter a phone number, such as 077 123 4567',
    si: '077 123 4567 වැනි දුරකථන අංකයක් ලියන්න',
    ta: '077 123 4567 போன்ற தொலைபேசி இலக்கத்தை எழுதுங்கள்',
  },
  amountRequired: { en: 'Enter an amount', si: 'මුදලක් ලියන්න', ta: 'தொகையை எழுதுங்கள்' },
  notANumber: { en: 'Use digits only', si: 'ඉලක්කම් පමණක් යොදන්න', ta: 'இலக்கங்களை மட்டும் எழுதுங்கள்' },
  negative: {
    en: "This can't be less than 0",
    si: 'මෙය 0ට වඩා අඩු විය නොහැක',
    ta: 'இது 0\u00a0ஐ விடக் குறைவாக இருக்க முடியாது',
  },
  misplacedSeparator: {
    en: 'A comma, dot or space is in the wrong place',
    si: 'කොමාවක්, තිතක් හෝ හිස්තැනක් වැරදි තැනක ඇත',
    ta: 'காற்புள்ளி, புள்ளி அல்லது இடைவெளி தவறான இடத்தில் உள்ளது',
  },
  ambiguousComma: {
    en: 'Is that {{whole}} or {{decimal}}? Type one of those',
    si: 'එය {{whole}}\u00a0ද {{decimal}}\u00a0ද? ඉන් එකක් ලියන්න',
    ta: 'இது {{whole}}\u00a0ஆ, {{decimal}}\u00a0ஆ? அவற்றில் ஒன்றை எழுதுங்கள்',
  },
  tooManyDecimals: {
    en: 'Use at most {{decimals}} digits after the dot',
    si: 'තිතට පසු ඉලක්කම් {{decimals}}කට වඩා යොදන්න එපා',
    ta: 'புள்ளிக்குப் பின் அதிகபட்சம் {{decimals}} இலக்கங்களை எழுதுங்கள்',
  },
  wholeAmountOnly: {
    en: 'This currency has no cents. Enter a whole amount',
    si: 'මෙම මුදල් වර්ගයට ශත නැත. පූර්ණ මුදලක් ලියන්න',
    ta: 'இந்த நாணயத்தில் சதம் இல்லை. முழுத் தொகையை எழுதுங்கள்',
  },
  amountTooLarge: {
    en: 'The most that fits is {{largest}}',
    si: 'උපරිම මුදල {{largest}} වේ',
    ta: 'அதிகபட்சத் தொகை {{largest}}',
  },
  mustBePositive: {
    en: 'This must be more than 0',
    si: 'මෙය 0ට වඩා වැඩි විය යුතුයි',
    ta: 'இது 0\u00a0ஐ விட அதிகமாக இருக்க வேண்டும்',
  },
  quantityRequired: { en: 'Enter a quantity', si: 'ප්‍රමාණය ලියන්න', ta: 'அளவை எழுதுங்கள்' },
  quantityDecimals: {
    en: 'Use at most 3 digits after the dot',
    si: 'තිතට පසු ඉලක්කම් 3කට වඩා යොදන්න එපා',
    ta: 'புள்ளிக்குப் பின் அதிகபட்சம் 3 இலக்கங்களை எழுதுங்கள்',
  },
  quantityTooLarge: {
    en: 'A quantity must be below 100,000',
    si: 'ප්‍රමාණය 100,000ට අඩු විය යුතුයි',
    ta: 'அளவு 1,00,000\u00a0ஐ விடக் குறைவாக இருக்க வேண்டும்',
  },
  percentDecimals: {
    en: 'A percentage can have at most 2 digits after the dot',
    si: 'ප්‍රතිශතයක තිතට පසු ඉලක්කම් 2කට වඩා තිබිය නොහැක',
    ta: 'சதவீதத்தில் புள்ளிக்குப் பின் அதிகபட்சம் 2 இலக்கங்கள் இருக்கலாம்',
  },
  percentTooLarge: {
    en: "A discount can't be more than 100%",
    si: 'වට්ටම 100%ට වඩා වැඩි විය නොහැක',
    ta: 'தள்ளுபடி 100% ஐ விட அதிகமாக இருக்க முடியாது',
  },
  customerRequired: {
    en: 'Enter or pick a customer',
    si: 'ගනුදෙනුකරුවෙකු ලියන්න හෝ තෝරන්න',
    ta: 'வாடிக்கையாளரை எழுதுங்கள் அல்லது தெரிவுசெய்யுங்கள்',
  },
  itemRequired: {
    en: 'Enter or pick an item',
    si: 'අයිතමයක් ලියන්න හෝ තෝරන්න',
    ta: 'பொருளை எழுதுங்கள் அல்லது தெரிவுசெய்யுங்கள்',
  },
  tooManyLines: {
    en: 'An order can have at most {{linesPerOrder}} lines',
    si: 'ඇණවුමකට අයිතම {{linesPerOrder}}කට වඩා තිබිය නොහැක',
    ta: 'ஓர் ஆர்டரில் அதிகபட்சம் {{linesPerOrder}} பொருட்கள் இருக்கலாம்',
  },
  lineTooLarge: {
    en: 'This line comes to more than {{largest}}',
    si: 'මෙම අයිතමයේ එකතුව {{largest}}ට වඩා වැඩියි',
    ta: 'இந்தப் பொருளின் தொகை {{largest}}\u00a0ஐ விட அதிகம்',
  },
  totalTooLarge: {
    en: 'This order comes to more than {{largest}}',
    si: 'මෙම ඇණවුමේ එකතුව {{largest}}ට වඩා වැඩියි',
    ta: 'இந்த ஆர்டரின் தொகை {{largest}}\u00a0ஐ விட அதிகம்',
  },
  discountExceedsSubtotal: {
    en: "The discount can't be more than the subtotal",
    si: 'වට්ටම උප එකතුවට වඩා වැඩි විය නොහැක',
    ta: 'தள்ளுபடி துணைமொத்தத்தை விட அதிகமாக இருக்க முடியாது',
  },
  advanceExceedsTotal: {
    en: "The advance can't be more than the total",
    si: 'අත්තිකාරම මුළු එකතුවට වඩා වැඩි විය නොහැක',
    ta: 'முற்பணம் மொத்தத்தை விட அதிகமாக இருக்க முடியாது',
  },
  paymentExceedsBalance: {
    en: "A payment can't be more than the balance",
    si: 'ගෙවීම ඉතිරි මුදලට වඩා වැඩි විය නොහැක',
    ta: 'கொடுப்பனவு மீதியை விட அதிகமாக இருக்க முடியாது',
  },
  paymentsExceedTotal: {
    en: 'Payments exceed new total',
    si: 'ගෙවීම් නව එකතුවට වඩා වැඩියි',
    ta: 'கொடுப்பனவுகள் புதிய மொத்தத்தை விட அதிகம்',
  },
  tooManyPayments: {
    en: 'An order can have at most {{paymentsPerOrder}} payments',
    si: 'ඇණවුමකට ගෙවීම් {{paymentsPerOrder}}කට වඩා තිබිය නොහැක',
    ta: 'ஓர் ஆர்டரில் அதிகபட்சம் {{paymentsPerOrder}} கொடுப்பனவுகள் இருக்கலாம்',
  },
  statusStep: {
    en: 'An order moves one step at a time',
    si: 'ඇණවුමක් වරකට එක් පියවරක් පමණක් යයි',
    ta: 'ஆர்டரை ஒரு தடவையில் ஒரு படியே நகர்த்தலாம்',
  },
  customerHasOrders: {
    en: 'Customer has orders',
    si: 'ගනුදෙනුකරුට ඇණවුම් ඇත',
    ta: 'இவருக்கு ஆர்டர்கள் உள்ளன',
  },
  itemNameTaken: {
    en: 'You already have an item with this name',
    si: 'මේ නමින් අයිතමයක් දැනටමත් ඇත',
    ta: 'இந்தப் பெயரில் ஏற்கனவே ஒரு பொருள் உள்ளது',
  },
  trialEnded: {
    en: 'You have used your {{trialOrders}} free orders',
    si: 'ඔබේ නොමිලේ ඇණවුම් {{trialOrders}} අවසන්',
    ta: 'உங்கள் {{trialOrders}} இலவச ஆர்டர்களும் முடிந்துவிட்டன',
  },
  currencyUnknown: {
    en: 'Pick a currency from the list',
    si: 'ලැයිස්තුවෙන් මුදල් වර්ගයක් තෝරන්න',
    ta: 'பட்டியலிலிருந்து நாணயத்தைத் தெரிவுசெய்யுங்கள்',
  },
  currencyDecimals: {
    en: 'Your saved amounts have {{decimals}} decimals. Pick a currency that has the same',
    si: 'ඔබ සුරැකි මුදල්වල දශම {{decimals}}ක් ඇත. එම දශම ගණනම ඇති මුදල් වර්ගයක් තෝරන්න',
    ta: 'சேமித்த தொகைகளில் {{decimals}} தசமங்கள் உள்ளன. அதே தசமங்கள் கொண்ட நாணயத்தைத் தெரிவுசெய்யுங்கள்',
  },
  currencyUnconfirmed: {
    en: 'Saved amounts are not converted. Save again to confirm',
    si: 'සුරැකි මුදල් පරිවර්තනය නොවේ. තහවුරු කිරීමට නැවත සුරකින්න',
    ta: 'சேமித்த தொகைகள் மாற்றப்படாது. உறுதிப்படுத்த மீண்டும் சேமியுங்கள்',
  },
  currencyLocked: {
    en: "The currency can't be changed once a shop has been synced",
    si: 'සමමුහූර්ත කළ පසු මුදල් වර්ගය වෙනස් කළ නොහැක',
    ta: 'ஒத்திசைத்த பின் நாணயத்தை மாற்ற முடியாது',
  },
  recordGone: {
    en: 'This has been deleted, so nothing was changed',
    si: 'මෙය මකා ඇති නිසා කිසිවක් වෙනස් නොවීය',
    ta: 'இது நீக்கப்பட்டதால் எதுவும் மாற்றப்படவில்லை',
  },
  changedSince: {
    en: 'This has changed since, so it was left as it is',
    si: 'මෙය ඉන්පසු වෙනස් වී ඇති නිසා එලෙසම තැබුවා',
    ta: 'இது பின்னர் மாறியுள்ளதால் அப்படியே விடப்பட்டது',
  },
  writeFailed: {
    en: "Couldn't save, so nothing was changed. Check that the phone has free space, then try again",
    si: 'සුරැකිය නොහැකි විය; කිසිවක් වෙනස් නොවීය. දුරකථනයේ ඉඩ තිබේදැයි බලා නැවත උත්සාහ කරන්න',
    ta: 'சேமிக்க முடியவில்லை; எதுவும் மாறவில்லை. தொலைபேசியில் இடம் உள்ளதா எனப் பார்த்து மீண்டும் முயலுங்கள்',
  },
  refundExceedsPaid: {
    en: "Refunds can't be more than what was paid",
    si: 'ආපසු දෙන මුදල ගෙවූ මුදලට වඩා වැඩි විය නොහැක',
    ta: 'மீளளிப்பு செலுத்திய தொகையை விட அதிகமாக இருக்க முடியாது',
  },
  refundNotDue: {
    en: 'Unless the order is cancelled, only what was overpaid can go back',
    si: 'ඇණවුම අවලංගු කර නැත්නම්, ආපසු දිය හැක්කේ වැඩිපුර ගෙවූ මුදල පමණි',
    ta: 'ஆர்டர் இரத்தாகாத வரை, மேலதிகமாகச் செலுத்தியதை மட்டுமே மீளளிக்கலாம்',
  },
  orderCancelled: {
    en: 'This order is cancelled. Reopen it first.',
    si: 'මෙම ඇණවුම අවලංගු කර ඇත. පළමුව එය නැවත විවෘත කරන්න.',
    ta: 'இந்த ஆர்டர் இரத்தாகியுள்ளது. முதலில் அதை மீளத் திறவுங்கள்.',
  },
  refundTooEarly: {
    en: "A refund can't be dated before the first payment",
    si: 'ආපසු ගෙවීමේ දිනය පළමු ගෙවීමට පෙර විය නොහැක',
    ta: 'மீளளிப்பின் திகதி முதல் கொடுப்பனவுக்கு முந்தியதாக இருக்க முடியாது',
  },
};
