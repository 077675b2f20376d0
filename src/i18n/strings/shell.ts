export const shell = {
  dashboard: { en: 'Dashboard', si: 'මුල් පිටුව', ta: 'முகப்பு' },
  orders: { en: 'Orders', si: 'ඇණවුම්', ta: 'ஆர்டர்கள்' },
  customers: { en: 'Customers', si: 'ගනුදෙනුකරුවන්', ta: 'வாடிக்கையாளர்' },
  items: { en: 'Items', si: 'අයිතම', ta: 'பொருட்கள்' },
  more: { en: 'More', si: 'තව', ta: 'மேலும்' },
  startFailed: {
    en: "Kadebook couldn't open",
    si: 'Kadebook විවෘත කළ නොහැකි විය',
    ta: 'Kadebook\u00a0ஐத் திறக்க முடியவில்லை',
  },
  startFailedBody: {
    en: 'Nothing has been erased. Check that the phone has free space, then try again.',
    si: 'කිසිවක් මැකී නැත. දුරකථනයේ ඉඩ තිබේදැයි බලා නැවත උත්සාහ කරන්න.',
    ta: 'எதுவும் அழியவில்லை. தொலைபேசியில் இடம் உள்ளதா எனப் பார்த்து மீண்டும் முயலுங்கள்.',
  },
  newerDatabase: {
    en: 'Your records were saved by a newer Kadebook. Update the app to open them. Nothing has been erased.',
    si: 'ඔබේ දත්ත සුරැකුණේ අලුත් Kadebook අනුවාදයකිනි. ඒවා විවෘත කිරීමට යෙදුම යාවත්කාලීන කරන්න. කිසිවක් මැකී නැත.',
    ta: 'உங்கள் பதிவுகள் புதிய Kadebook பதிப்பில் சேமிக்கப்பட்டவை. திறக்க செயலியைப் புதுப்பியுங்கள். எதுவும் அழியவில்லை.',
  },
  loadFailed: { en: "Couldn't show this", si: 'මෙය පෙන්විය නොහැකි විය', ta: 'இதைக் காட்ட முடியவில்லை' },
  loadFailedBody: {
    en: 'Your records are safe. Please try again.',
    si: 'ඔබේ දත්ත සුරක්ෂිතයි. නැවත උත්සාහ කරන්න.',
    ta: 'உங்கள் பதிவுகள் பாதுகாப்பாக உள்ளன. மீண்டும் முயலுங்கள்.',
  },
  missing: { en: "This isn't here", si: 'මෙය මෙහි නැත', ta: 'இது இங்கே இல்லை' },
  missingBody: {
    en: 'It may have been deleted, or the link may be wrong.',
    si: 'එය මකා දමා තිබිය හැක, නැත්නම් සබැඳිය වැරදි විය හැක.',
    ta: 'இது நீக்கப்பட்டிருக்கலாம், அல்லது இணைப்பு தவறாக இருக்கலாம்.',
  },
  goHome: { en: 'Go to Dashboard', si: 'මුල් පිටුවට යන්න', ta: 'முகப்புக்குச் செல்' },
};
