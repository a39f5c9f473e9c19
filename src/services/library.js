import { createCatalog } from '../../rules/catalog.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../rules/languages.js';

const ENGLISH_BIBLE = LANGUAGES[DEFAULT_LANGUAGE].edition;

// Enough for a quiz that draws on five books, without holding a whole Bible.
const FILES_KEPT = 32;

export const contentPaths = {
  strings: language => `text/${language}/strings.json`,
  lessons: (language, book) => `text/${language}/lessons/${book}.json`,
  scenes: book => `scenes/${book}.json`,
  passages: (edition, group) => `passages/${edition}/${group}.json`,
  book: (edition, book) => `bibles/${edition}/${book}.json`,
  bookNames: 'bookNames.json',
};

/** The bundled content: its catalogue, and its files read as they are needed. */
export const openLibrary = async readAsset => {
  const { version, editions, prayers, ...content } = await readAsset(
    'catalog.json',
  );
  const files = new Map();

  const read = path => {
    const file =
      files.get(path) ??
      readAsset(path, version).catch(error => {
        files.delete(path);
        throw error;
      });
    files.delete(path);
    files.set(path, file);
    if (files.size > FILES_KEPT) {
      files.delete(files.keys().next().value);
    }
    return file;
  };

  const edition = id => editions.find(candidate => candidate.id === id);

  const englishBible = edition(ENGLISH_BIBLE);

  /** The chosen Bible if it is installed and has the book; else the English one. */
  const editionFor = (translation, book) => {
    const chosen = edition(translation);
    return chosen?.installed && chosen.books.includes(book)
      ? chosen
      : englishBible;
  };

  return {
    catalog: createCatalog(content),
    version,
    editions,
    prayers,
    read,
    edition,
    englishBible,
    editionFor,
  };
};
