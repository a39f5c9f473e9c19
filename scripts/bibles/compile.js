import { cleanBook } from './clean.js';
import { readChapterText } from './formats/chapterText.js';
import { readKjvPackage } from './formats/kjvPackage.js';
import { readSwordZText } from './formats/swordZText.js';
import { readWebPackage } from './formats/webPackage.js';
import { numberBook, packBook } from './numbering.js';

// Each gives `{<book id>: [{chapter, verse, lastVerse?, text}]}`.
const READERS = {
  'kjv-package': readKjvPackage,
  'web-package': readWebPackage,
  'chapter-text': readChapterText,
  'sword-ztext': readSwordZText,
};

/** An edition's books, read from its source, cleaned and numbered. */
export const compileEdition = (edition, source) =>
  Object.entries(READERS[edition.format](source)).map(([id, rows]) =>
    packBook(
      id,
      numberBook(edition.id, id, cleanBook(edition.id, id, rows)).rows,
    ),
  );
