export const help = {
  title: { en: 'Help', si: 'උදව්', ta: 'உதவி' },
  version: { en: 'Version {{version}}', si: 'අනුවාදය {{version}}', ta: 'பதிப்பு {{version}}' },
  contact: {
    en: 'Questions? Contact {{contact}}',
    si: 'ප්‍රශ්න තිබේද? {{contact}} අමතන්න',
    ta: 'கேள்விகளுக்கு: {{contact}}',
  },
  ordering: { en: 'Take an order', si: 'ඇණවුමක් ගැනීම', ta: 'ஆர்டர் எடுப்பது' },
  orderingBody: {
    en: "Tap +, type the customer and the items, and Save. New names are kept for next time. You can also paste a customer's message, or repeat an earlier order.",
    si: '+ ඔබා, ගනුදෙනුකරු සහ අයිතම ලියා සුරකින්න. අලුත් නම් ඊළඟ වතාවට සුරැකේ. ගනුදෙනුකරුගේ පණිවිඩයක් ඇලවීමට හෝ පරණ ඇණවුමක් නැවත ගැනීමටද හැක.',
    ta: '+ அழுத்தி, வாடிக்கையாளரையும் பொருட்களையும் எழுதிச் சேமியுங்கள். புதிய பெயர்கள் அடுத்த தடவைக்காக வைக்கப்படும். வாடிக்கையாளரின் செய்தியை ஒட்டலாம்; பழைய ஆர்டரை மீண்டும் எடுக்கலாம்.',
  },
  paying: { en: 'Get paid', si: 'මුදල් ලබා ගැනීම', ta: 'பணம் பெறுவது' },
  payingBody: {
    en: 'Add each payment to its order, and the balance works itself out. Tap Total outstanding on the Dashboard to see who owes, and remind them.',
    si: 'සෑම ගෙවීමක්ම එහි ඇණවුමට එක් කළ විට ඉතිරි මුදල ඉබේම ගණනය වේ. ගෙවිය යුත්තේ කවුදැයි බලා මතක් කිරීමට මුල් පිටුවේ "ලැබිය යුතු මුළු මුදල" ඔබන්න.',
    ta: 'ஒவ்வொரு கொடுப்பனவையும் அதன் ஆர்டரில் சேர்த்தால் மீதி தானாகக் கணக்கிடப்படும். யார் தர வேண்டும் எனப் பார்த்து நினைவூட்ட, முகப்பில் "மொத்த நிலுவை" அழுத்துங்கள்.',
  },
  figures: { en: 'What the figures mean', si: 'ගණන්වල තේරුම', ta: 'தொகைகளின் விளக்கம்' },
  figuresBody: {
    en: 'Revenue is the money that came in during the period, less refunds. Value of orders is what was ordered in it, paid or not. Total outstanding is all that is still owed, whatever the period.',
    si: 'ආදායම යනු එම කාලයේ ලැබුණු මුදලින් ආපසු දුන් මුදල අඩු කළ ගණනයි. ඇණවුම්වල වටිනාකම යනු ගෙවුවත් නැතත් එම කාලයේ ඇණවුම් කළ දේයි. ලැබිය යුතු මුළු මුදල කාලය මත වෙනස් නොවේ.',
    ta: 'வருமானம் என்பது அக்காலத்தில் கிடைத்த பணத்தில் மீளளிப்புகளைக் கழித்தது. ஆர்டர் பெறுமதி என்பது செலுத்தினாலும் இல்லாவிட்டாலும் அக்காலத்தில் ஆர்டர் செய்யப்பட்டவை. மொத்த நிலுவை காலத்தைப் பொறுத்து மாறாது.',
  },
  mistakes: { en: 'Put a mistake right', si: 'වැරැද්දක් නිවැරදි කිරීම', ta: 'தவறைத் திருத்துவது' },
  mistakesBody: {
    en: 'Tap Undo straight away, or open the order or payment and edit it. When a customer backs out, cancel the order. Delete only what should never have been entered.',
    si: 'වහාම "ආපසු ගන්න" ඔබන්න, නැත්නම් ඇණවුම හෝ ගෙවීම විවෘත කර සංස්කරණය කරන්න. ගනුදෙනුකරු එපා කීවොත් ඇණවුම අවලංගු කරන්න. මකන්නේ වැරදීමකින් ඇතුළත් කළ දේ පමණි.',
    ta: 'உடனே "மீளப்பெறு" அழுத்துங்கள், அல்லது ஆர்டரையோ கொடுப்பனவையோ திறந்து திருத்துங்கள். வாடிக்கையாளர் வேண்டாம் என்றால் ஆர்டரை இரத்துசெய்யுங்கள். தவறாகப் பதிந்ததை மட்டும் நீக்குங்கள்.',
  },
  safety: { en: 'Keep your records safe', si: 'දත්ත සුරක්ෂිතව තබා ගැනීම', ta: 'பதிவுகளைப் பாதுகாப்பது' },
  safetyBody: {
    en: 'Export a backup now and then, and keep it somewhere other than this phone. Restore backup brings it to a new one. The Cloud plan does this for you.',
    si: 'ඉඳහිට උපස්ථයක් නිර්යාත කර මෙම දුරකථනයෙන් පිටත තබා ගන්න. එයින් අලුත් දුරකථනයකට දත්ත ගෙන ආ හැක. ක්ලවුඩ් සැලසුම මෙය ඔබ වෙනුවෙන් කරයි.',
    ta: 'அவ்வப்போது காப்புப்பிரதியை ஏற்றுமதி செய்து இந்தத் தொலைபேசிக்கு வெளியே வையுங்கள். அதிலிருந்து புதிய தொலைபேசியில் மீட்டமைக்கலாம். கிளவுட் திட்டம் இதைத் தானாகவே செய்யும்.',
  },
  twoPhones: { en: 'Use two phones', si: 'දුරකථන දෙකක් භාවිතය', ta: 'இரு தொலைபேசிகள்' },
  twoPhonesBody: {
    en: 'Sign in to one account on both. If both take order 21 before syncing, the later becomes 21-B. If both change the same thing, the later change stays, and the other waits under Needs attention.',
    si: 'දෙකෙන්ම එකම ගිණුමට පිවිසෙන්න. සමමුහූර්තයට පෙර දෙකම 21 ඇණවුම ගත්තොත් පසුව ගත් එක 21-B වේ. දෙකම එකම දේ වෙනස් කළොත් පසු වෙනස පවතී; අනෙක මුල් පිටුවේ පෙන්වයි.',
    ta: 'இரண்டிலும் ஒரே கணக்கில் உள்நுழையுங்கள். ஒத்திசைவுக்கு முன் இரண்டும் ஆர்டர் 21\u00a0ஐ எடுத்தால், பிந்தியது 21-B ஆகும். இரண்டும் ஒன்றையே மாற்றினால் பிந்திய மாற்றம் நிற்கும்; மற்றது முகப்பில் காட்டப்படும்.',
  },
};
