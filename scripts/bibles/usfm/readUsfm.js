import { BOOKS } from '../../../rules/books.js';
import { OTHER_BOOKS } from './markers.js';
import { plainTokens } from './plainTokens.js';
import { faultAt, tokensOf } from './tokens.js';
import { versesOf } from './verses.js';

/** A file's books, each an `\id` token and the tokens after it. */
const sectionsOf = file => {
  const sections = [];
  for (const token of tokensOf(file)) {
    if (token.name === 'id') {
      sections.push({ id: token, tokens: [] });
    } else {
      sections.at(-1).tokens.push(token);
    }
  }
  return sections;
};

/**
 * The rows of each book in some USFM files, and the codes of those `skipped` for
 * being empty or outside the 66. A fault is thrown with its file and line.
 */
export const readUsfm = files => {
  const books = {};
  const skipped = [];
  const fileOfBook = new Map();
  for (const { id, tokens } of files.flatMap(sectionsOf)) {
    const code = id.text.trim().split(/\s/)[0].toUpperCase();
    if (OTHER_BOOKS.includes(code)) {
      skipped.push(code);
      continue;
    }
    if (!BOOKS.includes(code)) {
      throw faultAt(id, `"${code}" is not a USFM book code`);
    }
    if (fileOfBook.has(code)) {
      throw faultAt(id, `${code} is also in ${fileOfBook.get(code)}`);
    }
    fileOfBook.set(code, id.file);
    const rows = versesOf(plainTokens(tokens));
    if (rows.some(row => row.text)) {
      books[code] = rows;
    } else {
      skipped.push(code);
    }
  }
  return { books, skipped };
};
