export const privacy = {
  title: { en: 'Privacy', si: 'පෞද්ගලිකත්වය', ta: 'தனியுரிமை' },
  onPhone: {
    en: 'Your records are on this phone',
    si: 'ඔබේ දත්ත ඇත්තේ මෙම දුරකථනයේ',
    ta: 'உங்கள் பதிவுகள் இந்தத் தொலைபேசியில் உள்ளன',
  },
  onPhoneBody: {
    en: "Unless you use an account, Kadebook sends nothing to us. It has no advertising and no tracking. Your phone's own backup, if it is on, may include your records.",
    si: 'ඔබ ගිණුමක් භාවිත නොකරන්නේ නම් Kadebook අපට කිසිවක් නොඑවයි. දැන්වීම් හෝ ලුහුබැඳීම් නැත. දුරකථනයේම උපස්ථය සක්‍රිය නම් එයට ඔබේ දත්ත ඇතුළත් විය හැක.',
    ta: 'நீங்கள் கணக்கைப் பயன்படுத்தாத வரை Kadebook எங்களுக்கு எதையும் அனுப்பாது. விளம்பரமோ கண்காணிப்போ இல்லை. தொலைபேசியின் சொந்தக் காப்புப்பிரதி இயக்கத்தில் இருந்தால் அதில் உங்கள் பதிவுகள் சேரலாம்.',
  },
  account: { en: 'With an account', si: 'ගිණුමක් ඇති විට', ta: 'கணக்கு இருந்தால்' },
  accountBody: {
    en: 'Our server keeps your email, your plans, the times that the app connects and a scrambled form of your password. To limit password guessing, it briefly keeps a scrambled form of your internet address. With the Cloud plan it also keeps a random ID for each phone, and a copy of your records to send to your phones. They travel encrypted. The people who run the server are able to read that copy.',
    si: 'අපේ සේවාදායකය ඔබේ ඊමේල් ලිපිනය, සැලසුම්, යෙදුම සම්බන්ධ වන වේලාවන් සහ මුරපදයේ කියවිය නොහැකි රූපයක් තබා ගනී. මුරපද අනුමාන කිරීම සීමා කිරීමට, ඔබේ අන්තර්ජාල ලිපිනයේ කියවිය නොහැකි රූපයක් කෙටි කලක් තබා ගනී. ක්ලවුඩ් සැලසුම සමඟ, එක් එක් දුරකථනයට අහඹු හැඳුනුම් අංකයක්ද, ඔබේ දුරකථනවලට යැවීමට දත්තවල පිටපතක්ද තබා ගනී. ඒවා ගමන් කරන්නේ සංකේතනය වීය. සේවාදායකය පවත්වන අයට එම පිටපත කියවිය හැක.',
    ta: 'எங்கள் சேவையகம் உங்கள் மின்னஞ்சல், திட்டங்கள், செயலி இணையும் நேரங்கள், கடவுச்சொல்லின் வாசிக்க முடியாத வடிவம் ஆகியவற்றை வைத்திருக்கும். கடவுச்சொல்லை ஊகிப்பதைக் கட்டுப்படுத்த, உங்கள் இணைய முகவரியின் வாசிக்க முடியாத வடிவத்தைச் சிறிது நேரம் வைத்திருக்கும். கிளவுட் திட்டத்தில், ஒவ்வொரு தொலைபேசிக்கும் ஓர் எழுமாறான அடையாள எண்ணையும், உங்கள் தொலைபேசிகளுக்கு அனுப்புவதற்காகப் பதிவுகளின் பிரதியையும் வைத்திருக்கும். அவை மறைகுறியாக்கப்பட்டே செல்கின்றன. சேவையகத்தை நடத்துபவர்களால் அந்தப் பிரதியை வாசிக்க முடியும்.',
  },
  sharing: { en: 'What you share', si: 'ඔබ බෙදාගන්නා දේ', ta: 'நீங்கள் பகிர்பவை' },
  sharingBody: {
    en: 'A receipt, message or file leaves the phone only when you share it. Your notes are never on anything made for a customer. Exports hold everything, notes too, and have no password.',
    si: 'ලදුපතක්, පණිවිඩයක් හෝ ගොනුවක් දුරකථනයෙන් පිට වන්නේ ඔබ එය බෙදාගත් විට පමණි. ගනුදෙනුකරුවන්ට සාදන කිසිවක ඔබේ සටහන් නැත. නිර්යාතවල සටහන් ඇතුළු සියල්ල ඇති අතර මුරපදයක් නැත.',
    ta: 'இரசீது, செய்தி, கோப்பு எதுவும் நீங்கள் பகிரும்போது மட்டுமே வெளியே செல்லும். வாடிக்கையாளருக்கான எதிலும் உங்கள் குறிப்புகள் இராது. ஏற்றுமதிகளில் குறிப்புகள் உட்பட எல்லாம் இருக்கும்; கடவுச்சொல் இல்லை.',
  },
  access: {
    en: 'What Kadebook uses on the phone',
    si: 'Kadebook දුරකථනයේ භාවිත කරන දේ',
    ta: 'தொலைபேசியில் Kadebook பயன்படுத்துபவை',
  },
  accessBody: {
    en: 'It reads a contact, a file or copied text only when you pick or paste it. The phone itself checks your fingerprint or face; Kadebook never sees them.',
    si: 'සම්බන්ධතාවක්, ගොනුවක් හෝ පිටපත් කළ පෙළක් කියවන්නේ ඔබ එය තෝරන හෝ අලවන විට පමණි. ඇඟිලි සලකුණ හෝ මුහුණ පරීක්ෂා කරන්නේ දුරකථනයයි; Kadebook ඒවා නොදකී.',
    ta: 'தொடர்பு, கோப்பு, பிரதிசெய்த உரை ஆகியவற்றை நீங்கள் தெரிவு செய்யும்போது அல்லது ஒட்டும்போது மட்டுமே வாசிக்கும். கைரேகையையோ முகத்தையோ தொலைபேசியே சரிபார்க்கிறது; Kadebook அவற்றைக் காண்பதில்லை.',
  },
  erasing: { en: 'Erasing your data', si: 'ඔබේ දත්ත මැකීම', ta: 'உங்கள் தரவை அழிப்பது' },
  erasingBody: {
    en: "Delete cloud data and account, under Account and sync, erases them from our server at once. The server's own backups hold them until those expire. Removing the app erases this phone's records.",
    si: '"ගිණුම සහ සමමුහූර්තය" යටතේ ගිණුම මැකූ විට ඔබේ දත්ත අපේ සේවාදායකයෙන් වහාම මැකේ. සේවාදායකයේ උපස්ථ කල් ඉකුත් වන තුරු ඒවායේ දත්ත පවතී. යෙදුම ඉවත් කළ විට මෙම දුරකථනයේ දත්ත මැකේ.',
    ta: '"கணக்கும் ஒத்திசைவும்" பகுதியில் கணக்கை நீக்கினால் உங்கள் தரவு எங்கள் சேவையகத்திலிருந்து உடனே அழியும். சேவையகத்தின் காப்புப்பிரதிகள் காலாவதியாகும் வரை அவற்றில் அது இருக்கும். செயலியை அகற்றினால் இந்தத் தொலைபேசியின் பதிவுகள் அழியும்.',
  },
};
