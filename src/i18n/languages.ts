export const LANGUAGES = ['en', 'ms', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that its readers find it whatever the app shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  zh: '简体中文',
};

/** Returns the first supported language of `locales`, the phone's preferences in order. */
export function selectPhoneLanguage(locales: readonly { languageCode: string | null }[]): Language {
  for (const { languageCode } of locales) {
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}
