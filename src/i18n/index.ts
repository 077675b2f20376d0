import { createInstance } from 'i18next';

import { LANGUAGES, type Language } from '@/contract/records';

import { STRINGS } from './strings';

type Catalogue = { [S in keyof typeof STRINGS]: Record<keyof (typeof STRINGS)[S], string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', si: 'සිංහල', ta: 'தமிழ்' };

function stringsIn(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries(STRINGS).flatMap(([section, phrases]) =>
      Object.entries(phrases).map(([key, phrase]) => [`${section}.${key}`, phrase[language]]),
    ),
  );
}

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: stringsIn(code) }])),
  lng: 'en',
  fallbackLng: 'en',
  keySeparator: false,
  nsSeparator: false,
  returnEmptyString: false,
  initAsync: false,
  // React and the documents escape text where they draw it.
  interpolation: { escapeValue: false },
});
