export const purchases = {
  section: { en: 'Pro and cloud', si: 'Pro සහ ක්ලවුඩ්', ta: 'Pro, கிளவுட்' },
  title: { en: 'Purchases', si: 'මිලදී ගැනීම්', ta: 'கொள்வனவுகள்' },
  summary: {
    en: 'Pro, the Cloud plan and Restore',
    si: 'Pro, ක්ලවුඩ් සැලසුම සහ නැවත ලබා ගැනීම',
    ta: 'Pro, கிளவுட் திட்டம், மீட்டமைப்பு',
  },
  pro: { en: 'Pro unlock', si: 'Pro සැලසුම', ta: 'Pro திட்டம்' },
  proTerms: {
    en: 'Pay once, keep it for good',
    si: 'එක් වරක් ගෙවන්න, සැමදාටම',
    ta: 'ஒரு தடவை செலுத்தினால் நிரந்தரம்',
  },
  proBody: {
    en: 'Take as many orders as you like, with or without internet.',
    si: 'අන්තර්ජාලය ඇතත් නැතත් කැමති තරම් ඇණවුම් ගන්න.',
    ta: 'இணையம் இருந்தாலும் இல்லாவிட்டாலும் எத்தனை ஆர்டர்களையும் எடுக்கலாம்.',
  },
  proBuy: { en: 'Buy Pro', si: 'Pro මිලදී ගන්න', ta: 'Pro வாங்கு' },
  proBought: {
    en: 'Pro is unlocked. Thank you!',
    si: 'Pro දැන් සක්‍රියයි. ස්තුතියි!',
    ta: 'Pro திறக்கப்பட்டது. நன்றி!',
  },
  unlocked: { en: 'Pro is unlocked', si: 'Pro සක්‍රියයි', ta: 'Pro திறக்கப்பட்டுள்ளது' },
  cloud: { en: 'Cloud plan', si: 'ක්ලවුඩ් සැලසුම', ta: 'கிளவுட் திட்டம்' },
  cloudTerms: { en: 'Paid yearly', si: 'වසරකට වරක් ගෙවන්න', ta: 'வருடாந்தக் கட்டணம்' },
  cloudBody: {
    en: 'Backs up your records by itself, and keeps all your phones the same.',
    si: 'ඔබේ දත්ත ඉබේම උපස්ථ කර, ඔබේ සියලු දුරකථන එක සමානව තබයි.',
    ta: 'பதிவுகளைத் தானாகவே காப்புப்பிரதி எடுத்து, உங்கள் எல்லாத் தொலைபேசிகளிலும் ஒரேமாதிரி வைத்திருக்கும்.',
  },
  cloudBuy: { en: 'Buy the Cloud plan', si: 'ක්ලවුඩ් සැලසුම මිලදී ගන්න', ta: 'கிளவுட் திட்டத்தை வாங்கு' },
  cloudBought: {
    en: 'The Cloud plan is active. Thank you!',
    si: 'ක්ලවුඩ් සැලසුම සක්‍රියයි. ස්තුතියි!',
    ta: 'கிளவுட் திட்டம் தொடங்கியது. நன்றி!',
  },
  activeUntil: {
    en: 'Active until {{day}}',
    si: '{{day}} දක්වා සක්‍රියයි',
    ta: '{{day}} வரை செல்லுபடியாகும்',
  },
  endedOn: { en: 'Ended on {{day}}', si: '{{day}} දින අවසන් විය', ta: '{{day}} அன்று முடிந்தது' },
  notActive: { en: 'Not active', si: 'සක්‍රිය නැත', ta: 'நடைமுறையில் இல்லை' },
  nowSignIn: {
    en: 'Syncing starts once you have an account.',
    si: 'ගිණුමකට පිවිසි පසු සමමුහූර්තය ඇරඹේ.',
    ta: 'கணக்கில் உள்நுழைந்ததும் ஒத்திசைவு தொடங்கும்.',
  },
  restore: { en: 'Restore', si: 'නැවත ලබා ගන්න', ta: 'மீட்டமை' },
  restoreHint: {
    en: 'Already bought, on this phone or another?',
    si: 'මෙම හෝ වෙනත් දුරකථනයකින් දැනටමත් මිලදී ගත්තාද?',
    ta: 'இந்த அல்லது வேறு தொலைபேசியில் ஏற்கனவே வாங்கினீர்களா?',
  },
  restored: {
    en: 'Your purchases are restored',
    si: 'ඔබේ මිලදී ගැනීම් නැවත ලැබුණා',
    ta: 'உங்கள் கொள்வனவுகள் மீட்கப்பட்டன',
  },
  nothingToRestore: {
    en: 'No purchase was found to restore',
    si: 'නැවත ලබා ගැනීමට මිලදී ගැනීමක් හමු නොවීය',
    ta: 'மீட்பதற்குக் கொள்வனவு எதுவும் இல்லை',
  },
  noStore: {
    en: "You can't buy inside the app yet",
    si: 'යෙදුම තුළින් තවම මිලදී ගත නොහැක',
    ta: 'செயலிக்குள் இன்னும் வாங்க முடியாது',
  },
  accountThenAskUs: {
    en: 'Create a free account, then contact {{contact}}. We add the plan to your account, and Restore brings it to this phone.',
    si: 'නොමිලේ ගිණුමක් සාදා {{contact}} අමතන්න. අපි ඔබේ ගිණුමට සැලසුම එක් කළ පසු එය මෙම දුරකථනයට ලබා ගත හැක.',
    ta: 'இலவசக் கணக்கொன்றை உருவாக்கி, தொடர்புகொள்ளுங்கள்: {{contact}}. திட்டத்தை உங்கள் கணக்கில் சேர்த்ததும் அதை இங்கே மீட்டமைக்கலாம்.',
  },
  askUs: {
    en: "Contact {{contact}} and give your account's email, {{email}}. Once we have added the plan, tap Restore.",
    si: '{{contact}} අමතා ඔබේ ගිණුමේ ඊමේල් ලිපිනය ({{email}}) දෙන්න. අපි සැලසුම එක් කළ පසු "නැවත ලබා ගන්න" ඔබන්න.',
    ta: 'தொடர்புகொள்ளுங்கள்: {{contact}}. உங்கள் கணக்கின் மின்னஞ்சலை ({{email}}) கூறுங்கள். திட்டத்தைச் சேர்த்ததும் "மீட்டமை" அழுத்துங்கள்.',
  },
  justAskUs: {
    en: 'To get a plan, contact {{contact}}.',
    si: 'සැලසුමක් ගැනීමට {{contact}} අමතන්න.',
    ta: 'திட்டத்தைப் பெறத் தொடர்புகொள்ளுங்கள்: {{contact}}.',
  },
  supplier: {
    en: 'whoever gave you Kadebook',
    si: 'ඔබට Kadebook දුන් අය',
    ta: 'உங்களுக்கு Kadebook தந்தவர்',
  },
};
