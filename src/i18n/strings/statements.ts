export const statements = {
  title: { en: 'Statement', si: 'ගිණුම් ප්‍රකාශය', ta: 'கணக்குக் கூற்று' },
  details: { en: 'Details', si: 'විස්තරය', ta: 'விவரம்' },
  opening: { en: 'Opening balance', si: 'ආරම්භක ශේෂය', ta: 'ஆரம்ப மீதி' },
  closing: { en: 'Closing balance', si: 'අවසාන ශේෂය', ta: 'இறுதி மீதி' },
  credit: { en: 'In your favour', si: 'ඔබට හිමි මුදල', ta: 'உங்கள் வரவில்' },
  refunds: { en: 'Refunds', si: 'ආපසු ගෙවීම්', ta: 'மீளளிப்புகள்' },
  payment: {
    en: 'Paid on #{{number}} · {{method}}',
    si: '#{{number}} ගෙවීම · {{method}}',
    ta: '#{{number}} கொடுப்பனவு · {{method}}',
  },
  refund: {
    en: 'Refund on #{{number}} · {{method}}',
    si: '#{{number}} ආපසු ගෙවීම · {{method}}',
    ta: '#{{number}} மீளளிப்பு · {{method}}',
  },
  cancelled: {
    en: '#{{number}} cancelled, {{kept}} kept',
    si: '#{{number}} අවලංගුයි; {{kept}} තබා ගත්තා',
    ta: '#{{number}} இரத்தானது; வைத்துக்கொண்டது {{kept}}',
  },
  shortened: {
    en: 'That period is too long for one statement, so this one starts on {{day}}.',
    si: 'එම කාලය එක් ප්‍රකාශයකට දිග වැඩි නිසා මෙය {{day}} සිට ඇරඹේ.',
    ta: 'அந்தக் காலம் ஒரு கூற்றுக்கு மிக நீளமானது; எனவே இது {{day}}\u00a0இல் தொடங்குகிறது.',
  },
  failed: {
    en: "Couldn't create statement",
    si: 'ගිණුම් ප්‍රකාශය සෑදීමට නොහැකි විය',
    ta: 'கணக்குக் கூற்றை உருவாக்க முடியவில்லை',
  },
};
