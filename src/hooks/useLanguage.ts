import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../i18n';
import { selectPhoneLanguage, type Language } from '../i18n/languages';
import { FOLLOW_PHONE, useLanguageStore } from '../stores/language';

export function usePhoneLanguage(): Language {
  return selectPhoneLanguage(useLocales());
}

export function useLanguage(): Language {
  const phoneLanguage = usePhoneLanguage();
  const choice = useLanguageStore((state) => state.choice);
  return choice === FOLLOW_PHONE ? phoneLanguage : choice;
}

/** Keeps i18next on the language of `useLanguage`. */
export function useLanguageSync(): void {
  const language = useLanguage();
  // A layout effect runs before the frame is drawn, so the previous language never flashes.
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
