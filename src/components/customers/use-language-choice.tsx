import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';
import { LANGUAGES, type Language } from '@/contract/records';
import { rememberLanguage } from '@/db/repos/receipts';
import { useServices } from '@/hooks/use-services';
import { useProblemNotice } from '@/hooks/use-undoable';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

/** The language of what a customer is sent, and the control that changes and remembers it. */
export function useLanguageChoice(
  customerId: string | undefined,
  remembered: Language | null,
): { language: Language; picker: ReactNode } {
  const { t } = useTranslation();
  const { book } = useServices();
  const report = useProblemNotice();
  const appLanguage = usePreferences((state) => state.language);
  // A choice shows at once, and gives way when the record changes, here or on another screen.
  const [choice, setChoice] = useState<{ language: Language; over: Language | null } | null>(null);
  if (choice && choice.over !== remembered) setChoice(null);
  const language = choice?.language ?? remembered ?? appLanguage;

  function choose(next: Language): void {
    setChoice({ language: next, over: remembered });
    if (customerId) book.write((tx) => rememberLanguage(tx, customerId, next)).catch(report);
  }

  const picker = (
    <Segments
      label={t('receipts.language')}
      options={LANGUAGES}
      nameOf={(option) => LANGUAGE_NAMES[option]}
      value={language}
      onChange={choose}
    />
  );
  return { language, picker };
}
