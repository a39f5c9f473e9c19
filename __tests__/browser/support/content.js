import fs from 'node:fs/promises';
import path from 'node:path';
import { createInstance } from 'i18next';
import { LANGUAGES } from '../../../rules/languages.js';
import { ASSETS } from '../../../scripts/paths.js';
import { loadStep } from '../../../src/services/lessonContent.js';
import { contentPaths, openLibrary } from '../../../src/services/library.js';

/** The built content, as the app reads it for a language and a Bible. */
export const openContent = async ({
  assets = ASSETS,
  language = 'en',
  translation = LANGUAGES[language].edition,
} = {}) => {
  const library = await openLibrary(async file =>
    JSON.parse(await fs.readFile(path.join(assets, 'content', file), 'utf8')),
  );
  const strings = await library.read(contentPaths.strings(language));
  const { locale } = LANGUAGES[language];
  const t = await createInstance().init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: strings } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`The ${language} strings lack ${key}.`);
    },
  });

  return {
    library,
    catalog: library.catalog,
    strings,
    t,

    /** A lesson's steps, each with its words and its answer. */
    stepsOf: lessonId =>
      Promise.all(
        library.catalog.lesson(lessonId).steps.map(async step => ({
          ...step,
          ...(await loadStep(library, { language, translation }, step)),
        })),
      ),
  };
};
