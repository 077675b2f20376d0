export const collecting = {
  whoOwes: { en: 'Who owes', si: 'හිඟ මුදල් ඇති අය', ta: 'நிலுவை உள்ளோர்' },
  nobodyBody: {
    en: 'Customers with a balance will show here.',
    si: 'ගෙවීමට මුදලක් ඉතිරිව ඇති අය මෙහි පෙන්වයි.',
    ta: 'மீதி செலுத்த வேண்டியவர்கள் இங்கே தெரிவார்கள்.',
  },
  since: { en: 'since {{day}}', si: '{{day}} සිට', ta: '{{day}} முதல்' },
  age_one: { en: '{{count, number}} day', si: 'දින {{count, number}}', ta: '{{count, number}} நாள்' },
  age_other: {
    en: '{{count, number}} days',
    si: 'දින {{count, number}}',
    ta: '{{count, number}} நாட்கள்',
  },
  remind: { en: 'Remind', si: 'මතක් කරන්න', ta: 'நினைவூட்டு' },
  confirm: { en: 'Send confirmation', si: 'තහවුරු පණිවිඩය යවන්න', ta: 'உறுதிச் செய்தி அனுப்பு' },
  call: { en: 'Call', si: 'අමතන්න', ta: 'அழை' },
  whatsApp: { en: 'WhatsApp', si: 'WhatsApp', ta: 'WhatsApp' },
  spread: {
    en: 'Oldest orders are paid first',
    si: 'පරණ ඇණවුම් මුලින් පියවේ',
    ta: 'பழைய ஆர்டர்களுக்கு முதலில்',
  },
  callFailed: { en: 'The call was not started', si: 'ඇමතුම ආරම්භ නොවීය', ta: 'அழைப்பு தொடங்கவில்லை' },
  chatFailed: {
    en: "Couldn't open WhatsApp",
    si: 'WhatsApp විවෘත කළ නොහැකි විය',
    ta: 'WhatsApp\u00a0ஐத் திறக்க முடியவில்லை',
  },
  messageFailed: {
    en: "Couldn't share the message. Try again",
    si: 'පණිවිඩය බෙදාගත නොහැකි විය. නැවත උත්සාහ කරන්න',
    ta: 'செய்தியைப் பகிர முடியவில்லை. மீண்டும் முயலுங்கள்',
  },
};
