/**
 * The ten languages by their stored code: the locale that formats each one,
 * its own name for itself, and the Bible that a learner starts with.
 */
export const LANGUAGES = {
  en: { locale: 'en', name: 'English', edition: 'WEB' },
  de: { locale: 'de', name: 'Deutsch', edition: 'LUT' },
  es: { locale: 'es', name: 'Español', edition: 'RVR' },
  fr: { locale: 'fr', name: 'Français', edition: 'LSG' },
  it: { locale: 'it', name: 'Italiano', edition: 'RIV' },
  pt: { locale: 'pt-BR', name: 'Português', edition: 'TB' },
  ja: { locale: 'ja', name: '日本語', edition: 'JC' },
  ko: { locale: 'ko', name: '한국어', edition: 'KRV' },
  zh: { locale: 'zh-CN', name: '简体中文', edition: 'CUV' },
  tl: { locale: 'fil', name: 'Tagalog', edition: 'ADB' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export const DEFAULT_LANGUAGE = 'en';

/** Our code for a tag such as `pt-BR`, `zh-Hans-CN` or `fil`, if we have one. */
export const languageOfTag = tag => {
  const [primary] = tag.trim().toLowerCase().split(/[-_;]/);
  const code = primary === 'fil' ? 'tl' : primary;
  return LANGUAGE_CODES.includes(code) ? code : undefined;
};

/** The first of a phone's preferred language tags that the app speaks. */
export const preferredLanguage = tags =>
  tags.map(languageOfTag).find(Boolean) ?? DEFAULT_LANGUAGE;
