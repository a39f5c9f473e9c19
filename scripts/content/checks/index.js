import { englishFaults } from './english.js';
import { glossaryFaults } from './glossary.js';
import { keyFaults, placeholderFaults } from './keys.js';
import { stringsOf } from './strings.js';

const TRANSLATION_CHECKS = [
  keyFaults,
  placeholderFaults,
  englishFaults,
  glossaryFaults,
];

/** What is wrong with a language's text, as `{kind, key, cause}`. */
export const languageFaults = (code, language, englishLanguage) => {
  const catalogue = {
    code,
    language,
    englishLanguage,
    own: stringsOf(language),
    english: stringsOf(englishLanguage),
  };
  const checks = code === 'en' ? [keyFaults] : TRANSLATION_CHECKS;
  return checks.flatMap(check => check(catalogue));
};
