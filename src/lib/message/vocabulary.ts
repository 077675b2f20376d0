import { searchKey } from '../search-key';

// The words of an order in English, Sinhala and Tamil, and in the last two as typed in Latin letters.

export const wordSet = (words: string): Set<string> => new Set(searchKey(words).split(' '));

/** Gives each word of each group its group's meaning. */
export function wordTable<T>(groups: [words: string, meaning: T][]): Map<string, T> {
  return new Map(
    groups.flatMap(([words, meaning]) =>
      [...wordSet(words)].map((word) => [word, meaning] as const),
    ),
  );
}

/** The words as alternatives in a pattern. */
export const anyOf = (words: string | Set<string> | Map<string, unknown>): string =>
  [...(typeof words === 'string' ? wordSet(words) : words.keys())]
    .join('|')
    .replace(/[.?+]/g, '\\$&');

/** For use inside a character class. */
export const LETTERS = 'a-z\\u0b80-\\u0bff\\u0d80-\\u0dff';

const numbered = (first: number, groups: string): Map<string, number> =>
  wordTable(groups.split(',').map((words, index) => [words, first + index]));

export const DAYS_AHEAD = numbered(
  0,
  `today tonight ada adata අද අදට අදම இன்று இன்றே இன்றைக்கு இன்னைக்கு இண்டைக்கு indru innaiku,
  tomorrow tomorow tommorow tommorrow tmrw tmr tmw heta hetata හෙට හෙටට හෙටම நாளை நாளைக்கு
    nalai naalai nalaiku naalaiku nalaikku naalaikku,
  anidda aniddata අනිද්දා අනිද්දාට අනිද්දට நாளன்றைக்கு நாளண்டைக்கு`,
);

export const WEEKDAYS = numbered(
  0,
  `sunday irida iridata ඉරිදා ඉරිදට ஞாயிறு ஞாயிற்றுக்கிழமை,
  monday sanduda sandudata සඳුදා සදුදා සඳුදට திங்கள் திங்கட்கிழமை திங்கள்கிழமை,
  tuesday tue tues angaharuwada අඟහරුවාදා අගහරුවාදා අඟහරුවාදට செவ்வாய் செவ்வாய்க்கிழமை,
  wednesday wed badada badadata බදාදා බදාදට புதன் புதன்கிழமை,
  thursday thu thurs brahaspathinda බ්‍රහස්පතින්දා බ්‍රහස්පතින්දට வியாழன் வியாழக்கிழமை,
  friday fri sikurada sikuradata සිකුරාදා සිකුරාදට வெள்ளிக்கிழமை,
  saturday sat senasurada senasuradata සෙනසුරාදා සෙනසුරාදට சனி சனிக்கிழமை`,
);

export const MONTH_NUMBERS = numbered(
  1,
  `jan january ජනවාරි ஜனவரி, feb february පෙබරවාරි பெப்ரவரி பிப்ரவரி, mar march මාර්තු மார்ச்,
  apr april අප්‍රේල් ஏப்ரல், may මැයි மே, jun june ජූනි ජුනි ஜூன், jul july ජූලි ජුලි ஜூலை,
  aug august අගෝස්තු ஓகஸ்ட் ஆகஸ்ட், sep sept september සැප්තැම්බර් செப்டெம்பர் செப்டம்பர்,
  oct october ඔක්තෝබර් ஒக்டோபர் அக்டோபர், nov november නොවැම්බර් நவம்பர்,
  dec december දෙසැම්බර් டிசம்பர்`,
);

export const STREETS =
  wordSet(`road rd street lane mawatha mw avenue ave gardens terrace crescent place
  junction para watta veethi පාර මාවත පටුමග වීදිය හන්දිය වත්ත வீதி தெரு ஒழுங்கை சாலை ரோட்`);

export const SIZE_WORDS = wordSet('size සයිස් சைஸ்');
export const SIZES = new Set([...SIZE_WORDS, ...wordSet('xs s m l xl xxl small medium large')]);
export const COLOURS = wordSet(`black white red blue green yellow pink purple orange brown grey gray
  maroon navy gold silver beige kalu sudu rathu කළු සුදු රතු නිල් කොළ කහ රෝස දම් පාට
  கருப்பு கறுப்பு வெள்ளை சிவப்பு நீலம் நீல பச்சை மஞ்சள் நிறம்`);
const CLOTHES = wordSet(`frock dress gown shirt tshirt blouse top skirt trouser pant jean
  denim short legging jacket saree sarong kurta kurti abaya uniform bra shoe slipper sandal
  ගවුම ගවුම් කමිසය කමිස ෂර්ට් කලිසම කලිසම් සාය සාරිය හැට්ටය සපත්තු සෙරෙප්පු
  சட்டை கவுன் பாவாடை காற்சட்டை சுடிதார் சேலை செருப்பு`);

/** Goods that come in colours, numbered sizes and numbered designs. */
export const isClothing = (nameKey: string): boolean =>
  tokensOf(nameKey).some((word) => CLOTHES.has(word) || CLOTHES.has(word.replace(/s$/, '')));

export const CLAUSE_ENDS = wordSet(', ; . ! ? + and but also plus සහ හා saha மற்றும்');
export const ALTERNATIVES = wordSet('or හෝ නැත්නම් அல்லது');
export const REFUSALS_BEFORE = wordSet('no not dont without instead except cancel remove');
export const REFUSALS_AFTER = wordSet(
  'cancel cancelled epa vendam venam එපා නෙවෙයි නෙමෙයි වෙනුවට வேண்டாம் வேணாம் பதிலாக',
);
/** Beside these, an item without a quantity is being talked about and not ordered. */
export const TALK = wordSet(`much price prices cost was were loved thanks thank keeyada kiyada
  කීයද මිල ගාන ස්තුතියි எவ்வளவு விலை நன்றி`);

const CHAT = wordSet(`hi hii hello hey dear good morning afternoon evening night ok okay yes sure
  please pls plz kindly thx tnx sorry urgent urgently asap i im we me my our you u your it its this
  that the is are am be will would can could do have want need needed like get order send give make
  take add buy deliver delivery delivered pick pickup collect call contact number phone tel whatsapp
  to for from on at by in of with before after next only too as if some more each total cash cod
  bank transfer pay paid payment advance happy birthday write less extra size colour color details
  item items product just another about then those these any both same new fresh how what
  there has does time now so actually mean meant rather wait change thawa
  akka akke aiya ayya nangi malli miss madam sir anna mata oni ona one ewanna danna denna puluwanda
  enakku venum vendum
  නෑ නැහැ සොරි තව දැන් මේ இந்த முறை இல்லை இல்ல மன்னிக்கவும் இன்னும்
  ආයුබෝවන් හායි හලෝ හරි අක්කා අක්කේ අයියා අයියේ නංගි මට අපිට මගේ මම ඕනේ ඕන ඕනි ඕනෙ ඕනෑ අවශ්‍යයි
  එවන්න දෙන්න දාන්න ගන්න හදන්න හදලා කරන්න පුළුවන්ද කරුණාකර උදේ හවස සුබ අංකය නම්බර් ඇණවුම
  வணக்கம் ஹாய் சரி அக்கா அண்ணா எனக்கு எங்களுக்கு எனது என் நான் வேண்டும் வேணும் தேவை அனுப்புங்கள்
  அனுப்பவும் அனுப்புங்க தாருங்கள் தாங்க முடியுமா தயவுசெய்து காலை மாலை இலக்கம் ஆர்டர்`);

/** Words that name no person, place or goods. */
export const EVERYDAY = new Set(
  [
    CHAT,
    TALK,
    CLAUSE_ENDS,
    ALTERNATIVES,
    REFUSALS_BEFORE,
    REFUSALS_AFTER,
    DAYS_AHEAD,
    WEEKDAYS,
  ].flatMap((words) => [...words.keys()]),
);

export const isEveryday = (word: string): boolean => EVERYDAY.has(word);

const TOKEN = new RegExp(
  `(?:\\d+|(?<!\\S)\\.\\d+)(?:[.,:/⁄]\\d+)*|[${LETTERS}]+|/[=-]|[,;.!?+@%"]`,
  'g',
);

/** The words, numbers and marks of a search key. */
export const tokensOf = (key: string): string[] =>
  key.replace(/['’]/g, '').replace(/&/g, ' and ').replace(/×/g, ' x ').match(TOKEN) ?? [];

export const isNumeral = (token = ''): boolean => /\d/.test(token);
