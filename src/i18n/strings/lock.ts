export const lock = {
  title: { en: 'App lock', si: 'යෙදුම් අගුල', ta: 'செயலிப் பூட்டு' },
  on: { en: 'On', si: 'සක්‍රියයි', ta: 'இயக்கத்தில் உள்ளது' },
  off: { en: 'Off', si: 'අක්‍රියයි', ta: 'இயக்கத்தில் இல்லை' },
  lockApp: { en: 'Lock Kadebook', si: 'Kadebook අගුළු දමන්න', ta: 'Kadebook\u00a0ஐப் பூட்டு' },
  lockAppHint: {
    en: "Asks for this phone's fingerprint, face or passcode each time you come back.",
    si: 'ඔබ නැවත එන සෑම විටම දුරකථනයේ ඇඟිලි සලකුණ, මුහුණ හෝ මුරකේතය අසයි.',
    ta: 'நீங்கள் திரும்பி வரும்போதெல்லாம் தொலைபேசியின் கைரேகை, முகம் அல்லது கடவுக்குறியீட்டைக் கேட்கும்.',
  },
  hidesShop: {
    en: 'While the lock is on, your shop is hidden among recent apps, and screenshots may be blocked.',
    si: 'අගුල සක්‍රිය විට මෑත යෙදුම් අතර ඔබේ කඩය නොපෙන්වයි. තිර රූ ගැනීමද අවහිර විය හැක.',
    ta: 'பூட்டு இயங்கும்போது சமீபத்திய செயலிகளில் உங்கள் கடை தெரியாது. திரைப்பிடிப்பும் தடுக்கப்படலாம்.',
  },
  noScreenLock: {
    en: "This phone has no screen lock, so Kadebook opens without asking. Set one in the phone's settings.",
    si: 'මෙම දුරකථනයට තිර අගුලක් නැති නිසා Kadebook නොඅසාම විවෘත වේ. දුරකථනයේ සැකසුම්වලින් එකක් යොදන්න.',
    ta: 'இந்தத் தொலைபேசியில் திரைப் பூட்டு இல்லாததால் Kadebook கேட்காமலே திறக்கும். தொலைபேசி அமைப்புகளில் ஒன்றை அமையுங்கள்.',
  },
  locked: { en: 'Kadebook is locked', si: 'Kadebook අගුළු දමා ඇත', ta: 'Kadebook பூட்டப்பட்டுள்ளது' },
  lockedBody: {
    en: "Use this phone's fingerprint, face or passcode.",
    si: 'දුරකථනයේ ඇඟිලි සලකුණ, මුහුණ හෝ මුරකේතය භාවිත කරන්න.',
    ta: 'தொலைபேசியின் கைரேகை, முகம் அல்லது கடவுக்குறியீட்டைப் பயன்படுத்துங்கள்.',
  },
  unlock: { en: 'Unlock', si: 'අගුළු අරින්න', ta: 'பூட்டைத் திற' },
  prompt: {
    en: 'Confirm that it is you',
    si: 'මේ ඔබ බව තහවුරු කරන්න',
    ta: 'நீங்கள்தான் என உறுதிப்படுத்துங்கள்',
  },
};
