import {
  DEFAULT_LANGUAGE,
  LANGUAGE_CODES,
  languageOfTag,
} from '../../rules/languages.js';
import { chapterCount, chapterRows, span } from '../../rules/scripture.js';
import { InputError } from './command.js';
import { compileBooks, IMPORTED } from './compile.js';
import { allEditions } from './editions.js';
import { replaceFile, sha256 } from './files.js';
import { foldersOf, importedFiles } from './folders.js';
import { readUsfm } from './usfm/readUsfm.js';
import { sourceFiles } from './usfm/sourceFiles.js';

const MOST_LISTED = 20;

const recordOf = ({ id, name, language, rights }, folders) => {
  if (!/^[A-Z][A-Z\d]{1,11}$/.test(id) || id === 'ALL') {
    throw new InputError(
      `"${id}" cannot name an edition. Use 2 to 12 letters and digits, such as ESV.`,
    );
  }
  const known = allEditions(folders).find(edition => edition.id === id);
  if (known?.format && known.format !== IMPORTED) {
    throw new InputError(`${id} is built in. Import under another name.`);
  }
  const code = languageOfTag(language ?? known?.language ?? DEFAULT_LANGUAGE);
  if (!code) {
    throw new InputError(`--language is one of: ${LANGUAGE_CODES.join(' ')}`);
  }
  return {
    ...known,
    id,
    language: code,
    name: name || known?.name || id,
    rights: rights || known?.rights || 'Supplied by the app’s publisher',
    format: IMPORTED,
  };
};

const omittedIn = book =>
  span(1, chapterCount(book))
    .flatMap(chapter => chapterRows(book, chapter))
    .filter(row => row.text === null)
    .map(row => row.ref);

const listing = (label, items) => {
  const more = items.length - MOST_LISTED;
  const shown = items.slice(0, MOST_LISTED).join(', ');
  return items.length > 0
    ? [`${label}: ${shown}${more > 0 ? ` and ${more} more` : ''}`]
    : [];
};

/**
 * Stores an edition from USFM for the next build, and gives lines that report on
 * it. Nothing is written until every file has been read.
 */
export const importEdition = ({ id, source, ...details }, options) => {
  const folders = foldersOf(options);
  const record = recordOf({ ...details, id: id.toUpperCase() }, folders);
  const { books: rows, skipped } = readUsfm(sourceFiles(source));
  const { books, unmatched } = compileBooks(record.id, rows);
  if (books.length === 0) {
    throw new InputError(`${source} holds no verse of the 66 books.`);
  }

  const text = JSON.stringify(rows);
  const files = importedFiles(folders, record.id);
  replaceFile(files.text, text);
  replaceFile(
    files.record,
    JSON.stringify({ ...record, sha256: sha256(text) }, null, 2),
  );

  return [
    `Imported ${record.name} (${record.id}, language ${record.language}): ${books.length} of 66 books`,
    ...listing('Left out, as empty or outside the 66 books', skipped),
    ...listing('Verses without text', books.flatMap(omittedIn)),
    ...listing(
      'Check these chapters, whose length is not the KJV’s; verses were matched by number',
      unmatched,
    ),
  ];
};
