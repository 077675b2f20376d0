export const cancelling = {
  action: { en: 'Cancel order', si: 'ඇණවුම අවලංගු කරන්න', ta: 'ஆர்டரை இரத்துசெய்' },
  title: {
    en: 'Cancel order #{{number}}?',
    si: 'ඇණවුම #{{number}} අවලංගු කරන්නද?',
    ta: 'ஆர்டர் #{{number}}\u00a0ஐ இரத்துசெய்யவா?',
  },
  body: {
    en: 'It stays in your history, but no longer counts as a sale or as owed. You can reopen it.',
    si: 'එය ඉතිහාසයේ පවතී, නමුත් විකුණුමක් හෝ ලැබිය යුතු මුදලක් ලෙස ගණන් නොගැනේ. එය නැවත විවෘත කළ හැක.',
    ta: 'இது வரலாற்றில் இருக்கும்; விற்பனையாகவோ நிலுவையாகவோ கணக்கிடப்படாது. இதை மீளத் திறக்கலாம்.',
  },
  howMuch: {
    en: '{{paid}} was paid. How much goes back?',
    si: '{{paid}} ගෙවා ඇත. කොපමණ ආපසු දෙනවාද?',
    ta: '{{paid}} செலுத்தப்பட்டுள்ளது. எவ்வளவு திருப்பிக் கொடுக்கிறீர்கள்?',
  },
  all: { en: 'All of it', si: 'සියල්ල', ta: 'முழுவதும்' },
  nothing: { en: 'Nothing', si: 'කිසිවක් නැත', ta: 'எதுவுமில்லை' },
  youKeep: {
    en: 'You keep {{amount}}',
    si: 'ඔබ තබා ගන්නා මුදල {{amount}}',
    ta: 'நீங்கள் வைத்திருப்பது {{amount}}',
  },
  kept: { en: 'Kept', si: 'තබා ගත් මුදල', ta: 'வைத்துக்கொண்டது' },
  done: {
    en: 'Order #{{number}} is cancelled',
    si: 'ඇණවුම #{{number}} අවලංගු කළා',
    ta: 'ஆர்டர் #{{number}} இரத்தானது',
  },
  reopen: { en: 'Reopen', si: 'නැවත විවෘත කරන්න', ta: 'மீளத் திற' },
  reopened: {
    en: 'Order #{{number}} is reopened',
    si: 'ඇණවුම #{{number}} නැවත විවෘත කළා',
    ta: 'ஆர்டர் #{{number}} மீளத் திறக்கப்பட்டது',
  },
  refund: { en: 'Refund', si: 'ආපසු ගෙවීම', ta: 'மீளளிப்பு' },
  method: { en: 'Refunded by', si: 'ආපසු දුන් ආකාරය', ta: 'மீளளித்த முறை' },
  addRefund: { en: 'Add refund', si: 'ආපසු ගෙවීමක් එක් කරන්න', ta: 'மீளளிப்பைச் சேர்' },
  editRefund: { en: 'Edit refund', si: 'ආපසු ගෙවීම සංස්කරණය', ta: 'மீளளிப்பைத் திருத்து' },
  refundable: {
    en: '{{amount}} can still go back',
    si: 'තවත් {{amount}} ආපසු දිය හැක',
    ta: 'இன்னும் {{amount}} மீளளிக்கலாம்',
  },
  refundSaved: {
    en: 'Refund of {{amount}} saved',
    si: '{{amount}}\u00a0ක ආපසු ගෙවීම සුරැකුවා',
    ta: '{{amount}} மீளளிப்பு சேமிக்கப்பட்டது',
  },
  refundDeleted: {
    en: 'Refund of {{amount}} deleted',
    si: '{{amount}}\u00a0ක ආපසු ගෙවීම මැකුවා',
    ta: '{{amount}} மீளளிப்பு நீக்கப்பட்டது',
  },
  keepIt: { en: 'Keep it', si: 'තබා ගන්න', ta: 'வைத்துக்கொள்' },
};
