export const paste = {
  action: { en: 'Paste message', si: 'පණිවිඩය අලවන්න', ta: 'செய்தியை ஒட்டு' },
  filled: { en: 'Filled in', si: 'පිරවූ දේ', ta: 'நிரப்பியவை' },
  nothingFilled: { en: 'Nothing to fill in', si: 'පිරවීමට දෙයක් නැත', ta: 'நிரப்ப எதுவும் இல்லை' },
  inNotes: {
    en: 'The message is in Notes. Check the order before you save.',
    si: 'පණිවිඩය සටහන්වල ඇත. සුරැකීමට පෙර ඇණවුම පරීක්ෂා කරන්න.',
    ta: 'செய்தி குறிப்புகளில் உள்ளது. சேமிக்கும் முன் ஆர்டரைச் சரிபாருங்கள்.',
  },
  nothingCopied: {
    en: 'Nothing to paste. Copy a message first, and allow pasting if asked.',
    si: 'ඇලවීමට දෙයක් නැත. මුලින් පණිවිඩයක් පිටපත් කර, ඇසුවොත් ඇලවීමට ඉඩ දෙන්න.',
    ta: 'ஒட்ட எதுவும் இல்லை. முதலில் செய்தியைப் பிரதிசெய்து, கேட்டால் ஒட்ட அனுமதியுங்கள்.',
  },
  alreadyPasted: {
    en: 'That message is already in this order',
    si: 'එම පණිවිඩය දැනටමත් මෙම ඇණවුමේ ඇත',
    ta: 'அந்தச் செய்தி ஏற்கனவே இந்த ஆர்டரில் உள்ளது',
  },
  quantityMissing: {
    en: 'A quantity was not clear. Type it in below.',
    si: 'ප්‍රමාණයක් පැහැදිලි නැත. එය පහතින් ලියන්න.',
    ta: 'ஓர் அளவு தெளிவாக இல்லை. அதைக் கீழே எழுதுங்கள்.',
  },
  unitMissing: {
    en: 'An item has no unit, so type its quantity below. Give it a unit such as kg in Items, and it will be filled in next time.',
    si: 'අයිතමයකට ඒකකයක් නැති නිසා එහි ප්‍රමාණය පහතින් ලියන්න. අයිතම තුළ එයට kg වැනි ඒකකයක් දුන් විට ඊළඟ වතාවේ එය පිරවේ.',
    ta: 'ஒரு பொருளுக்கு அலகு இல்லாததால் அதன் அளவைக் கீழே எழுதுங்கள். பொருட்கள் பகுதியில் அதற்கு kg போன்ற அலகைக் கொடுத்தால் அடுத்த முறை நிரப்பப்படும்.',
  },
  otherAddress: {
    en: 'The message gives another address. The one already here was kept.',
    si: 'පණිවිඩයේ වෙනත් ලිපිනයක් ඇත. මෙහි තිබූ ලිපිනය වෙනස් කළේ නැත.',
    ta: 'செய்தியில் வேறு முகவரி உள்ளது. இங்கு இருந்த முகவரி மாற்றப்படவில்லை.',
  },
  keptTyped: {
    en: 'The message differs from this order. What was already here was kept.',
    si: 'පණිවිඩය මෙහි තිබූ දෙයට වෙනස්ය. තිබූ දේ වෙනස් කළේ නැත.',
    ta: 'செய்தி இங்கு இருந்தவற்றிலிருந்து வேறுபடுகிறது. இருந்தவை மாற்றப்படவில்லை.',
  },
  tooMany: {
    en: 'The message has more items than one order can hold.',
    si: 'පණිවිඩයේ එක් ඇණවුමකට දැමිය හැකි ගණනට වඩා අයිතම ඇත.',
    ta: 'ஓர் ஆர்டரில் அடங்குவதை விட அதிக பொருட்கள் செய்தியில் உள்ளன.',
  },
  shortened: {
    en: 'The message was too long for Notes, so it was shortened.',
    si: 'පණිවිඩය සටහන්වලට දිග වැඩි නිසා කෙටි කළා.',
    ta: 'செய்தி மிக நீளமானதால் குறிப்புகளில் சுருக்கப்பட்டது.',
  },
};
