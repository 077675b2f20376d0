import { mayBeOnePerson } from './same-person';
import { anyOf, isEveryday, LETTERS } from './vocabulary';

const KIN = anyOf(`sister brother mother mom mum father dad friend wife husband son daughter aunt
  aunty uncle cousin boss nangi akka aiya malli amma thaththa yaluwa
  නංගි අක්කා අයියා මල්ලි අම්මා තාත්තා යාළුවා යාලුවා දුව පුතා එයා
  தங்கை தங்கச்சி அக்கா அண்ணா தம்பி அம்மா அப்பா நண்ப மகள மகன அவர அவள`);
const TO = `(?:${anyOf('ට ta க்கு ிடம்')})`;
const GIVE = `(?:${anyOf('දෙන්න යවන්න ඩිලිවර් denna yawanna deliver அனுப்ப கொடு குடு')})`;
const DETAIL = `(?:${anyOf('number phone contact අංකය නම්බර இலக்கம் நம்பர் எண்')})`;

const RELATIVE = new RegExp(
  `\\b(?:to|call) (?:my|our) (?:${KIN})s?\\b|\\breceiver|\\brecipient` +
    `|(?:\\b(?:her|his|their)|(?:${KIN})[^ ]{0,2}(?:s|ge|ගේ|ின்)) ${DETAIL}` +
    `|(?:${KIN})[^ ]{0,3}${TO} ${GIVE}`,
);
const TO_A_NUMBER =
  /\b(?:deliver|send|give|courier)[a-z ]{0,12} to (?!(?:me|us|my|our|this)\b)[^\d.\n]{0,30}\d[\d -]{8}/;
const TO_SOMEONE = new RegExp(`(?<![${LETTERS}])[${LETTERS}]{1,20}${TO}(?= ${GIVE})`, 'g');

interface People {
  /** The name that stands with the message's phone number or address. */
  named: string | null;
  /** Who wrote it, by their own word or the chat's. */
  writer: string | null;
  /** The chat gives the writer's number, and the message does not repeat it. */
  hasOwnNumber: boolean;
}

/** Whether a message's name and numbers are of someone who receives the order, and owes nothing. */
export function givesRecipient(key: string, { named, writer, hasOwnNumber }: People): boolean {
  if (RELATIVE.test(key)) return true;
  if (named && writer) return !mayBeOnePerson(named, writer);
  // With nobody else in sight, "send to Nimal" is how Nimal gives his own details.
  if (!writer && !hasOwnNumber) return false;
  return TO_A_NUMBER.test(key) || (key.match(TO_SOMEONE) ?? []).some((word) => !isEveryday(word));
}
