export const cloudProblems = {
  offline: { en: "You're offline", si: 'අන්තර්ජාලය නැත', ta: 'இணைய இணைப்பு இல்லை' },
  timeout: {
    en: 'The connection was too slow. Nothing is lost, so try again.',
    si: 'සම්බන්ධතාව ඉතා මන්දගාමී විය. කිසිවක් නැති වී නැත. නැවත උත්සාහ කරන්න.',
    ta: 'இணைப்பு மிக மெதுவாக இருந்தது. எதுவும் இழக்கப்படவில்லை. மீண்டும் முயலுங்கள்.',
  },
  unavailable: {
    en: "Our server can't answer just now. Try again in a while.",
    si: 'අපේ සේවාදායකයට දැන් පිළිතුරු දිය නොහැක. ටික වේලාවකින් උත්සාහ කරන්න.',
    ta: 'எங்கள் சேவையகம் இப்போது பதிலளிக்கவில்லை. சிறிது நேரத்தில் முயலுங்கள்.',
  },
  unauthorized: {
    en: 'Please sign in again. Your records are still on this phone.',
    si: 'කරුණාකර නැවත පිවිසෙන්න. ඔබේ දත්ත මෙම දුරකථනයේ තවමත් ඇත.',
    ta: 'மீண்டும் உள்நுழையுங்கள். உங்கள் பதிவுகள் இந்தத் தொலைபேசியிலேயே உள்ளன.',
  },
  plan_inactive: {
    en: 'Syncing needs an active Cloud plan. Your records stay on this phone.',
    si: 'සමමුහූර්තයට සක්‍රිය ක්ලවුඩ් සැලසුමක් අවශ්‍යයි. ඔබේ දත්ත මෙම දුරකථනයේ පවතී.',
    ta: 'ஒத்திசைக்க கிளவுட் திட்டம் நடைமுறையில் இருக்க வேண்டும். உங்கள் பதிவுகள் இந்தத் தொலைபேசியில் இருக்கும்.',
  },
  storage_full: {
    en: 'This account is full. Your records stay on this phone; please contact us.',
    si: 'මෙම ගිණුම පිරී ඇත. ඔබේ දත්ත දුරකථනයේ පවතී; කරුණාකර අප අමතන්න.',
    ta: 'இந்தக் கணக்கு நிரம்பிவிட்டது. பதிவுகள் தொலைபேசியில் இருக்கும்; எங்களைத் தொடர்புகொள்ளுங்கள்.',
  },
  too_many_requests: {
    en: 'Too many tries. Wait a few minutes, then try again.',
    si: 'උත්සාහයන් වැඩියි. මිනිත්තු කිහිපයකින් නැවත උත්සාහ කරන්න.',
    ta: 'பல தடவைகள் முயன்றுவிட்டீர்கள். சில நிமிடங்களின் பின் முயலுங்கள்.',
  },
  invalid_email: {
    en: 'Enter an email address, like name@example.com',
    si: 'name@example.com වැනි ඊමේල් ලිපිනයක් ලියන්න',
    ta: 'name@example.com போன்ற மின்னஞ்சல் முகவரியை எழுதுங்கள்',
  },
  email_taken: {
    en: 'This email already has an account. Sign in instead.',
    si: 'මෙම ඊමේල් ලිපිනයට දැනටමත් ගිණුමක් ඇත. එයට පිවිසෙන්න.',
    ta: 'இந்த மின்னஞ்சலுக்கு ஏற்கனவே கணக்கு உள்ளது. உள்நுழையுங்கள்.',
  },
  invalid_password: {
    en: 'Enter a password of {{passwordMinLength}} to {{passwordMaxLength}} characters',
    si: 'අකුරු {{passwordMinLength}} සිට {{passwordMaxLength}} දක්වා මුරපදයක් ලියන්න',
    ta: '{{passwordMinLength}} முதல் {{passwordMaxLength}} எழுத்துகள் கொண்ட கடவுச்சொல்லை எழுதுங்கள்',
  },
  invalid_credentials: {
    en: 'The email or the password is wrong',
    si: 'ඊමේල් ලිපිනය හෝ මුරපදය වැරදියි',
    ta: 'மின்னஞ்சல் அல்லது கடவுச்சொல் தவறு',
  },
  invalid_code: {
    en: 'That code is wrong or has expired. It has {{resetCodeDigits}} digits.',
    si: 'එම කේතය වැරදියි හෝ කල් ඉකුත් වී ඇත. එහි ඉලක්කම් {{resetCodeDigits}}ක් ඇත.',
    ta: 'குறியீடு தவறு அல்லது காலாவதியாகிவிட்டது. அதில் {{resetCodeDigits}} இலக்கங்கள் உள்ளன.',
  },
  otherAccount: {
    en: 'The records on this phone belong to another account. Nothing syncs until you choose.',
    si: 'මෙම දුරකථනයේ දත්ත අයිති වෙනත් ගිණුමකටයි. ඔබ තෝරන තුරු කිසිවක් සමමුහූර්ත නොවේ.',
    ta: 'இந்தத் தொலைபேசியின் பதிவுகள் வேறொரு கணக்குக்கு உரியவை. நீங்கள் தெரிவுசெய்யும் வரை எதுவும் ஒத்திசையாது.',
  },
  accountCurrency: {
    en: "This account's shop uses another currency than the records on this phone, so the two can't be joined.",
    si: 'මෙම ගිණුමේ කඩය සහ මෙම දුරකථනයේ දත්ත මුදල් වර්ග දෙකකින් ඇති නිසා ඒවා එක් කළ නොහැක.',
    ta: 'இந்தக் கணக்கின் கடையும் இந்தத் தொலைபேசியின் பதிவுகளும் வெவ்வேறு நாணயங்களில் உள்ளதால் அவற்றைச் சேர்க்க முடியாது.',
  },
  updateToSync: {
    en: 'Update Kadebook to keep syncing',
    si: 'දිගටම සමමුහූර්ත කිරීමට Kadebook යාවත්කාලීන කරන්න',
    ta: 'தொடர்ந்து ஒத்திசைக்க Kadebook\u00a0ஐப் புதுப்பியுங்கள்',
  },
  purchaseFailed: {
    en: "The store couldn't finish that. Nothing has changed.",
    si: 'වෙළඳසැලට එය අවසන් කළ නොහැකි විය. කිසිවක් වෙනස් වී නැත.',
    ta: 'ஸ்டோரால் அதை முடிக்க முடியவில்லை. எதுவும் மாறவில்லை.',
  },
  otherShop: {
    en: 'This account already holds a shop with another name. Copying joins the two for good, under that name. Nothing syncs until you choose.',
    si: 'මෙම ගිණුමේ දැනටමත් වෙනත් නමකින් කඩයක් ඇත. පිටපත් කළොත් දෙකම එම නමින් සදහටම එක් වේ. ඔබ තෝරන තුරු කිසිවක් සමමුහූර්ත නොවේ.',
    ta: 'இந்தக் கணக்கில் வேறு பெயரில் ஒரு கடை ஏற்கனவே உள்ளது. பிரதிசெய்தால் இரண்டும் அந்தப் பெயரில் நிரந்தரமாகச் சேரும். நீங்கள் தெரிவுசெய்யும் வரை எதுவும் ஒத்திசையாது.',
  },
};
