import type { Language } from '@/contract/records';
import { i18n } from '@/i18n';

import { keptStore } from './kept-store';

interface Preferences {
  language: Language;
}

export const usePreferences = keptStore<Preferences>('preferences', { language: 'en' });

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
