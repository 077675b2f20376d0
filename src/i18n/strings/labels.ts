export const labels = {
  one: { en: 'Delivery label', si: 'පාර්සල් ලේබලය', ta: 'பார்சல் லேபிள்' },
  many: { en: 'Labels', si: 'ලේබල්', ta: 'லேபிள்கள்' },
  language: { en: 'Language of the label', si: 'ලේබලයේ භාෂාව', ta: 'லேபிளின் மொழி' },
  to: { en: 'To', si: 'ලබන්නා', ta: 'பெறுநர்' },
  from: { en: 'From', si: 'යවන්නා', ta: 'அனுப்புநர்' },
  cashToCollect: { en: 'Cash to collect', si: 'අය කළ යුතු මුදල', ta: 'வசூலிக்க வேண்டிய பணம்' },
  nothingToCollect: {
    en: 'Paid. Collect no cash.',
    si: 'ගෙවා ඇත. මුදල් අය නොකරන්න.',
    ta: 'செலுத்தப்பட்டது. பணம் வசூலிக்க வேண்டாம்.',
  },
  noAddress: {
    en: 'No address on {{orders}}',
    si: 'ලිපිනයක් නැත: {{orders}}',
    ta: 'முகவரி இல்லை: {{orders}}',
  },
  addAddress: { en: 'Add address', si: 'ලිපිනය යොදන්න', ta: 'முகவரியைச் சேர்' },
  none: { en: 'Nothing to send', si: 'යැවීමට කිසිවක් නැත', ta: 'அனுப்ப எதுவும் இல்லை' },
  noneBody: {
    en: 'No order here is waiting to be delivered.',
    si: 'භාර දීමට ඉතිරිව ඇති ඇණවුමක් මෙහි නැත.',
    ta: 'வழங்கக் காத்திருக்கும் ஆர்டர் இங்கே இல்லை.',
  },
  failed: {
    en: "Couldn't create label",
    si: 'ලේබලය සෑදීමට නොහැකි විය',
    ta: 'லேபிளை உருவாக்க முடியவில்லை',
  },
};
