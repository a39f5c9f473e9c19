const ROMAN = /^(i{1,3})(?=[^a-z\u00e0-\u00ff])/;
const ORDINAL = /^([1-5])(?:st|nd|rd|[eè]re?|[eè]me|[rd]?[ao]|e)(?=[\s.])/;
const KANA_GAP = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** A name without its case, spaces and punctuation, and with a plain numeral. */
const spelling = name =>
  name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(ROMAN, numeral => numeral.length)
    .replace(ORDINAL, '$1')
    .replace(/[ぁ-ゖ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KANA_GAP),
    )
    .replace(/[^\p{L}\d]/gu, '');

const unaccented = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

const keysOf = name => {
  const exact = spelling(name);
  return { exact, plain: unaccented(exact) };
};

const entriesOf = (books = {}) =>
  Object.entries(books).flatMap(([book, names]) =>
    names.map(name => ({ book, ...keysOf(name) })),
  );

const named = (entries, key) => name => {
  const typed = keysOf(name)[key];
  const entry = entries.find(candidate => candidate[key] === typed);
  return entry ? [entry.book] : [];
};

const beginning = entries => name => {
  const { plain } = keysOf(name);
  const matches = entries.filter(entry => entry.plain.startsWith(plain));
  return [...new Set(matches.map(({ book }) => book))];
};

/**
 * The ways to match a typed name, best first; each gives the books that fit.
 * `bookNames` is `{language: {GEN: [names]}}`, and `languages` are in the order
 * in which they win a clash. Accents count first: Jó is Job, and Jo is John.
 */
export const bookSearches = (bookNames, languages) => {
  const [own, ...others] = [
    ...new Set([...languages, ...Object.keys(bookNames)]),
  ].map(language => entriesOf(bookNames[language]));
  const foreign = others.flat();
  return [
    named(own, 'exact'),
    named(own, 'plain'),
    beginning(own),
    named(foreign, 'exact'),
    named(foreign, 'plain'),
    beginning([...own, ...foreign]),
  ];
};
