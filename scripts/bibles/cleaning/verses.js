// Cleaning steps that move words or numbers between the verses of one book.

/** Sets apart a title, the first group of `pattern`, where it opens a Psalm verse. */
export const splitTitles = (pattern, mayHaveTitle) => (rows, bookId) =>
  rows.map(row => {
    const match =
      bookId === 'PSA' && mayHaveTitle(row) && row.text.match(pattern);
    return match
      ? { ...row, title: match[1], text: row.text.slice(match[0].length) }
      : row;
  });

/** Moves the end of a verse that `pattern` matches to the start of the next. */
export const carryOver =
  (pattern, { gap, into = () => true }) =>
  (rows, bookId) => {
    let carried = '';
    return rows.map((row, index) => {
      const next = rows[index + 1];
      const text = carried ? carried + gap + row.text : row.text;
      carried = (next && into(next, bookId) && text.match(pattern)?.[0]) || '';
      return {
        ...row,
        text: text.slice(0, text.length - carried.length).trimEnd(),
      };
    });
  };

/** For a source that files joined verses under the last of their numbers. */
export const joinSkippedNumbers = rows =>
  rows.map((row, index) => {
    const previous = rows[index - 1];
    const verse = previous?.chapter === row.chapter ? previous.verse + 1 : 1;
    return verse < row.verse ? { ...row, verse, lastVerse: row.verse } : row;
  });

/** For a source where a note stands for a verse joined to the one before. */
export const joinNoted = note => rows => {
  const joined = [];
  for (const row of rows) {
    joined.push(
      note.test(row.text) ? { ...joined.pop(), lastVerse: row.verse } : row,
    );
  }
  return joined;
};
