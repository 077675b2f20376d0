import { anyOf, LETTERS } from './vocabulary';

// Not every clause of a message is about the order that it places.

const whole = (source: string): RegExp =>
  new RegExp(`(?<![${LETTERS}])(?:${source})(?![${LETTERS}])`);

const TURNS = anyOf('and but so now like same need want can හැබැයි දැන් ඒත් ஆனால் இப்போ இப்ப');
const TIME = `(?:${anyOf('time week month පාර සැරේ වතාවේ සතියේ para sare முறை தடவை வாரம்')})`;
const CLAUSE_START = new RegExp(
  `(?=[!?;]|[.,](?!\\d)| (?:${TURNS}|(?:${anyOf('this මේ me இந்த')}) ${TIME}) )`,
);
const LIST_GOES_ON = /^(?:,| and) (?:\d|an? )/;

const PAST = whole(
  `^[^${LETTERS}\\d]{0,4}(?:${anyOf('last ගිය කලින් giya போன கடந்த')}) ${TIME}` +
    `|(?:was|were)(?! (?:just )?[a-z]+ing)|` +
    anyOf(`ordered bought saw took loved enjoyed received gaththa gatta ගත්ත ගත්තා ගත්තේ දැක්කා තිබුණා
      வாங்கினேன் வாங்கினோம் வாங்கிய வாங்கின இருந்தது பார்த்தேன்`),
);
const LIKE_BEFORE = whole(anyOf('වගේ වගේම wage போல மாதிரி'));
const OTHER_BUSINESS = whole(
  `(?:am|are|is|i?m|re) not|not (?:at )?home|(?:won|can)['’]?t|no one|let you know|out of|` +
    anyOf(`pay paid payment transfer deposit settle open closed confirm away busy cannot nobody
      salli gewannam සල්ලි ගෙවන්නම් ගෙවනවා ගෙව්වා ඇරලා ඇරලද කියන්නම් නෑ නැහැ
      பணம் காசு செலுத்துகிறேன் திறந்து திறந்திருக்கா திறக்குமா சொல்கிறேன் இல்லை மாட்டேன்`),
);

function without(key: string, isAside: (clause: string) => boolean): string {
  let inList = false;
  const kept = key.split(CLAUSE_START).map((clause) => {
    const aside = isAside(clause) || (inList && LIST_GOES_ON.test(clause));
    inList = aside && /\d/.test(clause);
    return aside ? ' , ' : clause;
  });
  return kept.join('');
}

/** A line's search key without what it says of earlier orders. */
export const withoutThePast = (key: string): string =>
  without(key, (clause) => PAST.test(clause) && !LIKE_BEFORE.test(clause));

/** Without the clauses whose day is for paying, opening or being out, and so is no due date. */
export const withoutOtherBusiness = (key: string): string =>
  without(key, (clause) => OTHER_BUSINESS.test(clause));
