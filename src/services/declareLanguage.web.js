import { LANGUAGES } from '../../rules/languages.js';

export const declareLanguage = language => {
  document.documentElement.lang = LANGUAGES[language].locale;
};
