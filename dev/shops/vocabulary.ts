// Common names, paired at random. None stands for a real person.

const words = (text: string): string[] => text.split(' ');

export const NAMES = [
  {
    given: words(
      'Nimal Dilani Kasun Chamari Ruwan Sanduni Tharindu Ishara Anoma Lahiru Shehan Nadeesha',
    ),
    family: words(
      'Perera Fernando Silva Bandara Jayasinghe Wickramasinghe Gunawardena Herath Dias',
    ),
  },
  {
    given: words('Fathima Rizwan Shifna Imran Zainab Nusrath'),
    family: words('Nazeer Cassim Marikkar Hameed Saleem'),
  },
  {
    given: words('Priya Arun Kavitha Suresh Tharshini Vimal'),
    family: words('Selvam Kumar Sivalingam Nadarajah Rajendran'),
  },
  {
    given: words('නිමල් කුමාරි සුනිල් මල්කාන්ති චතුර හිරුනි ප්‍රදීප් අනූෂා නාමල් දිනූෂා'),
    family: words('පෙරේරා ප්‍රනාන්දු සිල්වා රත්නායක දිසානායක වීරසිංහ කරුණාරත්න'),
  },
  {
    given: words('கவிதா நிமல் தர்ஷினி செல்வன் யாழினி கார்த்திக் மீனா பிரசன்னா'),
    family: words('சிவகுமார் நடராஜா கணேசன் யோகராஜா சுப்பிரமணியம் மகேந்திரன்'),
  },
];

export const STREETS = ['Temple Road', 'Lake Road', 'Station Road', 'Flower Lane', 'School Lane'];
export const TOWNS = words('Nugegoda Dehiwala Maharagama Wellawatte Kotte Moratuwa Wattala');

/** Prices in rupees, with the quantities that people usually ask for. */
export const GOODS: [name: string, price: number, unit: string | null, quantities: number[]][] = [
  ['Butter cake', 1800, 'kg', [0.5, 1, 1, 1.5, 2]],
  ['Cupcake', 180, null, [6, 12, 12, 24]],
  ['Chocolate cake', 3200, 'kg', [1, 1, 1.5, 2]],
  ['Fish bun', 120, null, [10, 15, 20, 30]],
  ['කිරිබත්', 950, 'tray', [1, 2, 3]],
  ['உளுந்து வடை', 70, null, [10, 20, 50]],
  ['Ribbon cake', 2600, 'kg', [1, 1.5, 2]],
  ['Watalappan', 1450, 'bowl', [1, 2]],
  ['Brownies', 1650, 'box', [1, 1, 2]],
  ['කොකිස්', 35, null, [25, 50, 100]],
  ['Love cake', 3800, 'kg', [0.25, 0.5, 1]],
  ['முறுக்கு', 450, 'pack', [1, 2, 4]],
  ['Chicken roll', 140, null, [10, 20, 25]],
  ['Milk toffee', 42.5, null, [20, 25, 50]],
  ['කොණ්ඩ කැවුම්', 90, null, [10, 20]],
  ['லட்டு', 110, null, [10, 12, 25]],
];

export const ORDER_NOTES = [
  'Write "Happy Birthday Amma" on top',
  'Less sugar',
  'No eggs',
  'Call before leaving',
  'හවස 4ට කලින් ඕනේ',
  'காலை 9 மணிக்கு முன்',
];
