/** One person from the phone's contacts. */
export interface PhoneBookEntry {
  name: string;
  phones: string[];
  address: string;
}

/** Null if the owner backed out; `refused` if they did not let the app read contacts. */
export type PhoneBookPicker = () => Promise<PhoneBookEntry | 'refused' | null>;
