import { isPossiblePhoneNumber } from 'libphonenumber-js/min';

export type Label = 'name' | 'address' | 'town' | 'phone';

/** A stretch of a line between commas, full stops, labels and phone numbers, as it was written. */
export interface Phrase {
  text: string;
  line: number;
  /** What the words in front of it said that it is. */
  label?: Label;
  isPhone: boolean;
  /** A comma parts it from the phrase before, even across a line break. */
  afterComma: boolean;
  /** No mark parts it from the phrase before. */
  runsOn: boolean;
}

const LABEL_WORDS: Record<Label, string> = {
  name: '(?:(?:full|customer|your|my) )?name|nama|(?:මගේ )?නම|(?:எனது |என் )?பெயர்',
  address: '(?:(?:delivery|home|my) )?(?:add?ress?|addr)|ලිපිනය|ඇඩ්\u200d?රස්|முகவரி|விலாசம்',
  town: '(?:nearest )?(?:city|town)|නගරය|ஊர்|நகரம்',
  phone:
    '(?:(?:tele)?phone|tel|tp|mobile|mob|contact|whatsapp|දුරකථනය?|தொலைபேசி)(?: (?:number|no|අංකය|இலக்கம்|எண்))?(?: ?0?[12])?',
};
const LABELS = Object.entries(LABEL_WORDS).map(([label, words]) => ({
  label: label as Label,
  pattern: new RegExp(`^[^a-z\\d\\u0b80-\\u0dff]{0,6}(?:${words})\\.? ?[:=–-]{1,3}`, 'i'),
}));

const PHONE = new RegExp(
  '((?<![\\d+])(?:' +
    '(?:(?:\\+|00)?94[ -]?(?:\\(0\\) ?)?|\\(?0)[1-9]\\d\\)?(?:[ .-]?\\d){7}' +
    '|7\\d ?\\d{3} ?\\d{4}(?![vx])' +
    '|\\+(?!94)\\d{1,3}(?:[ -]?\\d){6,12}' +
    ')(?!\\d))',
  'i',
);
const OTHER_NUMBER = /(?:\b(?:acc|account|a\/c|nic|id|ref|tracking)\b|ගිණුම්|கணக்கு)\D{0,14}$/i;
const BREAK = new RegExp(
  '((?<!\\d),|,(?!\\d)|[;|]| / ' +
    // The dots of "No. 12" and "K. Perera" end nothing.
    '|(?<=[^ .]{4}\\.|[!?]) ' +
    '|(?<=\\b(?:deliver|delivery|delivered|send|courier)(?: it| them)? to|\\baddress (?:is|eka)):? ' +
    '|(?<=\\baddress|ලිපිනය|முகவரி) (?=\\d)' +
    '| (?=to (?:no\\.? ?)?\\d+[/a-z\\d]{0,6},)' +
    '|(?<!mail|delivery|home|my) (?=(?:address|phone|tel) ?:))',
  'i',
);

// An address can end where its sentence does not: "Lake Road, Kandy by Friday".
const AFTERTHOUGHT = / (?=(?:by|on|before|for|tomorrow|today|please|pls|thanks) |tomorrow|please)/i;

export function phrasesOf(lines: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [];
  let label: Label | undefined;
  let afterComma = false;
  function add(text: string, line: number, isPhone: boolean): void {
    if (!/[^ .:()/–-]/.test(text)) return;
    const parts = label ? [text.trim()] : text.trim().split(AFTERTHOUGHT);
    for (const [index, part] of parts.entries()) {
      phrases.push({ text: part, line, label, isPhone, afterComma, runsOn: index > 0 });
      label = undefined;
      afterComma = false;
    }
  }

  for (const [line, text] of lines.entries()) {
    for (const [place, piece] of text.split(BREAK).entries()) {
      if (place % 2) {
        afterComma = piece === ',';
        continue;
      }
      const labelled = LABELS.find(({ pattern }) => pattern.test(piece));
      label = labelled?.label ?? label;
      const parts = piece.replace(labelled?.pattern ?? '', '').split(PHONE);
      for (const [index, part] of parts.entries()) {
        const isPhone =
          index % 2 === 1 &&
          !OTHER_NUMBER.test(parts[index - 1] ?? '') &&
          isPossiblePhoneNumber(part, 'LK');
        add(part, line, isPhone);
      }
    }
  }
  return phrases;
}
