const CLOSER_OF = {
  '“': '”',
  '‘': '’',
  '„': '“',
  '‚': '‘',
  '«': '»',
  '»': '«',
  '"': '"',
  '「': '」',
  '『': '』',
  '(': ')',
  '（': '）',
};

const MARKS = /[“”‘’„‚«»"「」『』()（）]/g;

const isLetter = (character = '') => /\p{L}/u.test(character);

/** The positions of the quotation marks and brackets that have no partner. */
const unmatchedMarks = text => {
  const open = [];
  const unmatched = [];
  for (const { 0: mark, index } of text.matchAll(MARKS)) {
    const opener = open.findLastIndex(at => CLOSER_OF[text[at]] === mark);
    const isApostrophe =
      mark === '’' &&
      (isLetter(text[index + 1]) || (opener < 0 && isLetter(text[index - 1])));
    if (isApostrophe) {
      continue;
    }
    if (opener >= 0) {
      unmatched.push(...open.splice(opener).slice(1));
    } else {
      (mark in CLOSER_OF ? open : unmatched).push(index);
    }
  }
  return [...unmatched, ...open];
};

/** Speech often runs over several verses; one verse shows only whole pairs. */
export const dropUnmatchedQuotes = text => {
  const unmatched = unmatchedMarks(text);
  return text
    .replace(MARKS, (mark, index) => (unmatched.includes(index) ? '' : mark))
    .replace(/([^\S\n])[^\S\n]+/g, '$1')
    .trim();
};
