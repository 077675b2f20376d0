export const restore = {
  title: { en: 'Restore backup', si: 'උපස්ථය නැවත පිහිටුවන්න', ta: 'காப்புப்பிரதியை மீட்டமை' },
  summary: {
    en: 'Bring your records back from a file',
    si: 'ගොනුවකින් ඔබේ දත්ත නැවත ගන්න',
    ta: 'கோப்பிலிருந்து பதிவுகளைத் திரும்பப் பெறுங்கள்',
  },
  invite: {
    en: 'Bring your records back',
    si: 'ඔබේ දත්ත නැවත ගන්න',
    ta: 'பதிவுகளைத் திரும்பப் பெறுங்கள்',
  },
  inviteBody: {
    en: 'Choose the zip or the backup.json that you shared from Export. You will see what it holds before anything changes.',
    si: 'ඔබ නිර්යාත කළ zip හෝ backup.json ගොනුව තෝරන්න. කිසිවක් වෙනස් වීමට පෙර එහි ඇති දේ ඔබට පෙන්වයි.',
    ta: 'நீங்கள் ஏற்றுமதி செய்த zip அல்லது backup.json கோப்பைத் தெரிவுசெய்யுங்கள். எதுவும் மாறுமுன் அதில் உள்ளவற்றைப் பார்க்கலாம்.',
  },
  choose: { en: 'Choose file', si: 'ගොනුව තෝරන්න', ta: 'கோப்பைத் தெரிவுசெய்' },
  chooseAnother: { en: 'Choose another file', si: 'වෙනත් ගොනුවක් තෝරන්න', ta: 'வேறு கோப்பைத் தெரிவுசெய்' },
  reading: {
    en: 'Checking the backup',
    si: 'උපස්ථය පරීක්ෂා කරමින්',
    ta: 'காப்புப்பிரதி சரிபார்க்கப்படுகிறது',
  },
  holds: { en: 'In this backup', si: 'මෙම උපස්ථයේ ඇති දේ', ta: 'இந்தக் காப்புப்பிரதியில்' },
  madeOn: { en: 'Made on {{day}}', si: '{{day}} දින සාදන ලදී', ta: '{{day}} அன்று எடுத்தது' },
  merges: {
    en: 'Restoring brings in what is missing here or newer in the backup. Newer work here stays as it is.',
    si: 'මෙහි නැති දේ සහ උපස්ථයේ ඇති අලුත් දේ එකතු වේ. මෙහි ඇති අලුත් වැඩ එලෙසම පවතී.',
    ta: 'இங்கு இல்லாதவையும் காப்புப்பிரதியில் புதியவையும் சேரும். இங்குள்ள புதிய மாற்றங்கள் அப்படியே இருக்கும்.',
  },
  nothingNew: {
    en: 'Nothing in this backup is new to this phone.',
    si: 'මෙම දුරකථනයේ ඇති දේට වඩා අලුත් කිසිවක් මෙම උපස්ථයේ නැත.',
    ta: 'இந்தத் தொலைபேசியில் உள்ளதைவிடப் புதிதாக இதில் எதுவும் இல்லை.',
  },
  otherName: {
    en: "This backup has another business name. Its records will join those of {{ours}}, and that can't be undone. The shop may take the backup's name and details.",
    si: 'මෙම උපස්ථයේ ඇත්තේ වෙනත් ව්‍යාපාර නාමයකි. එහි දත්ත {{ours}}\u00a0හි දත්තවලට එකතු වන අතර එය ආපසු හැරවිය නොහැක. කඩයට උපස්ථයේ නම සහ විස්තර ලැබිය හැක.',
    ta: 'இதில் வேறு வணிகப் பெயர் உள்ளது. இதன் பதிவுகள் {{ours}}\u00a0இன் பதிவுகளுடன் சேரும்; பின்னர் பிரிக்க முடியாது. கடை இதிலுள்ள பெயரையும் விவரங்களையும் பெறலாம்.',
  },
  deletedSince: {
    en: 'Deleted since this backup',
    si: 'මෙම උපස්ථයෙන් පසු මැකූ දේ',
    ta: 'இதற்குப் பின் நீக்கியவை',
  },
  bringBack: { en: 'Bring back {{what}}', si: 'නැවත ගන්න: {{what}}', ta: 'திரும்பப் பெறு: {{what}}' },
  restore: { en: 'Restore', si: 'නැවත පිහිටුවන්න', ta: 'மீட்டமை' },
  working: {
    en: 'Restoring your records',
    si: 'ඔබේ දත්ත නැවත පිහිටුවමින්',
    ta: 'மீட்டமைப்பு நடைபெறுகிறது',
  },
  done: { en: 'Backup restored', si: 'උපස්ථය නැවත පිහිටුවන ලදී', ta: 'காப்புப்பிரதி மீட்டமைக்கப்பட்டது' },
  doneBody: {
    en: 'Its records are on this phone now.',
    si: 'එහි දත්ත දැන් මෙම දුරකථනයේ ඇත.',
    ta: 'அதன் பதிவுகள் இப்போது இந்தத் தொலைபேசியில் உள்ளன.',
  },
  leftDeleted: {
    en: "Not brought back: {{left, number}}. A payment stays deleted if it is more than its order's balance or its order is gone, and an item if its name is in use.",
    si: 'නැවත නොගත් ගණන: {{left, number}}. ඉතිරි මුදලට වඩා වැඩි හෝ ඇණවුම මැකුණු ගෙවීම්, සහ නම දැනට භාවිතයේ ඇති අයිතම නැවත නොගැනේ.',
    ta: 'திரும்பப் பெறாதவை: {{left, number}}. மீதியைவிட அதிகமான அல்லது ஆர்டர் நீக்கப்பட்ட கொடுப்பனவுகளும், பெயர் பயன்பாட்டில் உள்ள பொருட்களும் திரும்ப வராது.',
  },
  nothingChanged: { en: 'Nothing was changed.', si: 'කිසිවක් වෙනස් නොවීය.', ta: 'எதுவும் மாற்றப்படவில்லை.' },
  foreign: {
    en: 'This is not a backup as Kadebook saves it. Choose the zip or the backup.json from Export, unchanged.',
    si: 'මෙය Kadebook සුරකින ආකාරයේ උපස්ථයක් නොවේ. නිර්යාත කළ zip හෝ backup.json ගොනුව වෙනස් නොකර තෝරන්න.',
    ta: 'இது Kadebook சேமித்த காப்புப்பிரதி அல்ல. ஏற்றுமதி செய்த zip அல்லது backup.json கோப்பை மாற்றாமல் தெரிவுசெய்யுங்கள்.',
  },
  cutOff: {
    en: 'This file is cut off before its end. Download or send it again.',
    si: 'මෙම ගොනුව අසම්පූර්ණයි. එය නැවත බාගන්න හෝ එවන්න.',
    ta: 'இந்தக் கோப்பு முழுமையாக இல்லை. மீண்டும் பதிவிறக்குங்கள் அல்லது அனுப்புங்கள்.',
  },
  damaged: {
    en: 'This backup is damaged or has been edited. Try another copy of it.',
    si: 'මෙම උපස්ථයට හානි වී හෝ එය වෙනස් කර ඇත. එහි වෙනත් පිටපතක් උත්සාහ කරන්න.',
    ta: 'இந்தக் காப்புப்பிரதி சேதமடைந்துள்ளது அல்லது திருத்தப்பட்டுள்ளது. வேறு பிரதியை முயலுங்கள்.',
  },
  newerFormat: {
    en: 'A newer Kadebook made this backup. Update the app to restore it.',
    si: 'මෙම උපස්ථය සෑදුවේ අලුත් Kadebook අනුවාදයකිනි. පළමුව යෙදුම යාවත්කාලීන කරන්න.',
    ta: 'இது புதிய Kadebook பதிப்பில் எடுத்தது. மீட்டமைக்க செயலியைப் புதுப்பியுங்கள்.',
  },
  otherCurrency: {
    en: "This backup is in {{theirs}} and your shop is in {{ours}}. Amounts in two currencies can't be mixed.",
    si: 'මෙම උපස්ථය {{theirs}} වලින් ද ඔබේ ව්‍යාපාරය {{ours}} වලින් ද ඇත. මුදල් වර්ග දෙකක් මිශ්‍ර කළ නොහැක.',
    ta: 'இந்தக் காப்புப்பிரதி {{theirs}}\u00a0இலும் உங்கள் கடை {{ours}}\u00a0இலும் உள்ளன. இரு நாணயங்களைக் கலக்க முடியாது.',
  },
  tooLarge: {
    en: 'This file is too large. A backup can be at most {{limit}} GB, also once unzipped.',
    si: 'මෙම ගොනුව විශාල වැඩියි. zip එක දිග හැරිය පසුවත් උපස්ථයක් {{limit}} GB නොඉක්මවිය යුතුය.',
    ta: 'இந்தக் கோப்பு மிகப் பெரியது. zip\u00a0ஐத் திறந்த பின்பும் அதிகபட்சம் {{limit}} GB இருக்கலாம்.',
  },
  notInZip: {
    en: 'This zip has no backup.json in it. Choose the zip that you shared from Export.',
    si: 'මෙම zip එකේ backup.json නැත. ඔබ නිර්යාත කළ zip එක තෝරන්න.',
    ta: 'இந்த zip\u00a0இல் backup.json இல்லை. நீங்கள் ஏற்றுமதி செய்த zip\u00a0ஐத் தெரிவுசெய்யுங்கள்.',
  },
  severalInZip: {
    en: 'This zip holds more than one backup. Unzip it and choose the backup.json that you want.',
    si: 'මෙම zip එකේ උපස්ථ එකකට වඩා ඇත. එය දිග හැර අවශ්‍ය backup.json ගොනුව තෝරන්න.',
    ta: 'இந்த zip\u00a0இல் பல காப்புப்பிரதிகள் உள்ளன. அதைத் திறந்து தேவையான backup.json\u00a0ஐத் தெரிவுசெய்யுங்கள்.',
  },
  lockedZip: {
    en: "This zip has a password, or is of a kind that Kadebook can't open. Unzip it and choose backup.json.",
    si: 'මෙම zip එකට මුරපදයක් ඇත, නැත්නම් එය Kadebook\u00a0ට විවෘත කළ නොහැකි වර්ගයකි. එය දිග හැර backup.json තෝරන්න.',
    ta: 'இந்த zip கடவுச்சொல் கொண்டது, அல்லது Kadebook திறக்க முடியாத வகை. அதைத் திறந்து backup.json\u00a0ஐத் தெரிவுசெய்யுங்கள்.',
  },
  unreadable: {
    en: "Couldn't open this file. Save it on this phone, check that there is free space, and try again.",
    si: 'මෙම ගොනුව විවෘත කළ නොහැකි විය. එය දුරකථනයේ සුරැක, ඉඩ තිබේදැයි බලා නැවත උත්සාහ කරන්න.',
    ta: 'இந்தக் கோப்பைத் திறக்க முடியவில்லை. அதைத் தொலைபேசியில் சேமித்து, இடம் உள்ளதா எனப் பார்த்து மீண்டும் முயலுங்கள்.',
  },
};
