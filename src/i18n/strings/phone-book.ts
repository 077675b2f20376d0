export const phoneBook = {
  pick: { en: 'Choose from contacts', si: 'සම්බන්ධතාවලින් තෝරන්න', ta: 'தொடர்புகளிலிருந்து தெரிவுசெய்' },
  refusedTitle: {
    en: "Kadebook can't see your contacts",
    si: 'Kadebook\u00a0ට ඔබේ සම්බන්ධතා නොපෙනේ',
    ta: 'தொடர்புகளைப் பார்க்க அனுமதி இல்லை',
  },
  refusedBody: {
    en: "Allow Contacts in the phone's settings, or type the details. Only the contact that you choose is read.",
    si: 'දුරකථනයේ සැකසුම්වල සම්බන්ධතාවලට අවසර දෙන්න, නැතහොත් විස්තර ලියන්න. කියවන්නේ ඔබ තෝරන සම්බන්ධතාව පමණයි.',
    ta: 'தொலைபேசி அமைப்புகளில் தொடர்புகளை அனுமதியுங்கள், அல்லது விவரங்களை எழுதுங்கள். நீங்கள் தெரிவுசெய்யும் தொடர்பு மட்டுமே வாசிக்கப்படும்.',
  },
  openSettings: { en: 'Open settings', si: 'සැකසුම් විවෘත කරන්න', ta: 'அமைப்புகளைத் திற' },
};
