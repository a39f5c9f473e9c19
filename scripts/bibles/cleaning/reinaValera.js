const OPENING_CAPITALS = /^[¡¿]?\p{Lu}+(?: \p{Lu}+)*(?!\p{L})/u;

// The names that stand second in an opening, and so keep their capital.
const NAMES = new Set(
  `Abraham Achâb Anna Athalía Balaam Booz Coré David Ezechîas Jacob Jehová Jesús
  Joram Josaphat José Josías Josué Moisés Pashur Roboam Salomón Samuel Sarai
  Saulo`.split(/\s+/),
);

const capitalised = word =>
  word.toLowerCase().replace(/\p{L}/u, letter => letter.toUpperCase());

const inSentenceCase = (word, index) => {
  if (index === 0 || NAMES.has(capitalised(word))) {
    return capitalised(word);
  }
  // The edition accents the preposition, except in capitals.
  return word === 'A' ? 'á' : word.toLowerCase();
};

// Luke opens twice: once for its preface and once for its story.
const isOpening = ({ chapter, verse }, bookId) =>
  verse === 1 || `${bookId}.${chapter}.${verse}` === 'LUK.1.5';

/** "EN el principio" as "En el principio". */
export const lowerOpenings = (rows, bookId) =>
  rows.map(row =>
    isOpening(row, bookId)
      ? {
          ...row,
          text: row.text.replace(OPENING_CAPITALS, words =>
            words.split(' ').map(inSentenceCase).join(' '),
          ),
        }
      : row,
  );

/** A copyist's note on where it was written follows the Amén of Paul's letters. */
export const dropSubscription = rows =>
  rows.map(row =>
    row === rows.at(-1)
      ? { ...row, text: row.text.replace(/(?<=Amén\.)\n.*$/, '') }
      : row,
  );
