import { createInstance } from 'i18next';
import { LANGUAGES } from '../../rules/languages.js';
import { createObservable } from '../utils/observable';
import { contentPaths } from './library';

const NAMESPACE = 'translation';

/** The interface's language. Only the one being shown is held in memory. */
export const openTranslator = async (library, storedLanguage, first) => {
  const i18n = createInstance();
  const language = createObservable(null);
  let wanted = null;

  await i18n.init({
    resources: {},
    fallbackLng: false,
    load: 'currentOnly',
    // React shows text as text.
    interpolation: { escapeValue: false },
  });

  const show = async code => {
    wanted = code;
    const strings = await library.read(contentPaths.strings(code));
    const previous = language.get();
    if (wanted !== code || previous === code) {
      return;
    }
    const { locale } = LANGUAGES[code];
    i18n.addResourceBundle(locale, NAMESPACE, strings);
    await i18n.changeLanguage(locale);
    language.set(code);
    if (previous) {
      i18n.removeResourceBundle(LANGUAGES[previous].locale, NAMESPACE);
    }
  };

  await show((await storedLanguage.read()) ?? first);

  return {
    i18n,
    language,
    choose: async code => {
      await show(code);
      await storedLanguage.keep(code);
    },
  };
};
