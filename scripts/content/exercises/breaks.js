// What it costs for an excerpt to open at, close at or run across each kind of
// break. The cheapest excerpt is the one most like a whole sentence.
const BREAKS = {
  sentence: { open: 0, close: 0, cross: 6 },
  speech: { open: 0.5, close: 4, cross: 1.5 },
  pause: { open: 1, close: 0.5, cross: 1.2 },
  clause: { open: 1.5, close: 1.5, cross: 0.3 },
  comma: { open: 4.2, close: 5, cross: 0.3 },
  conjunction: { open: 4, close: 3, cross: 0 },
  lastItem: { open: Infinity, close: 4, cross: 0 },
  none: { open: Infinity, close: Infinity, cross: 0 },
};

const DEPENDENT_CLAUSE_COST = 3;

// "And to his offering" is as long as the last item of a list gets.
const MAX_ITEM_WORDS = 4;

const isPunctuated = ({ gap }) => gap !== '' && gap !== ' ';

const wordsBeforePunctuation = words => {
  const end = words.findIndex((word, n) => n > 0 && isPunctuated(word));
  return end < 0 ? words.length : end;
};

const punctuatedBreak = (previous, { gap, text }, lexicon) => {
  const runsOn = /^\p{Ll}/u.test(text);
  const isInterjection = isPunctuated(previous);
  if (
    /[.?。！？]/.test(gap) ||
    (gap.includes('!') && !runsOn && !isInterjection)
  ) {
    return 'sentence';
  }
  if (/[“„«「]/.test(gap) || (/[:：]/.test(gap) && !runsOn)) {
    return 'speech';
  }
  if (/[;:；—]/.test(gap)) {
    return 'pause';
  }
  if (!/[,!，、\n]/.test(gap)) {
    return 'none';
  }
  const isClause =
    gap.includes('，') ||
    lexicon.isCoordinator(text) ||
    lexicon.isSubordinator(text) ||
    lexicon.endsClause(previous.text);
  return isClause ? 'clause' : 'comma';
};

/** "And" joins clauses before a subject or a verb, and otherwise lists things. */
const bareBreak = (before, rest, lexicon) => {
  const previous = before.at(-1);
  const [{ gap, text }, next] = rest;
  // The Korean Bible has no punctuation, so verb endings must show the breaks.
  if (gap === ' ' && lexicon.endsSentence(previous.text)) {
    return 'sentence';
  }
  if (gap === ' ' && lexicon.endsClause(previous.text)) {
    return 'clause';
  }
  if (lexicon.isSubordinator(text)) {
    return lexicon.isGrammar(previous.text) ? 'none' : 'conjunction';
  }
  if (!next || !lexicon.isCoordinator(text)) {
    return 'none';
  }
  const isShort = wordsBeforePunctuation(rest) <= MAX_ITEM_WORDS;
  const mayBeVerb =
    /^\p{Ll}/u.test(next.text) && lexicon.carriesMeaning(next.text);
  if (lexicon.isSubject(next.text) || (mayBeVerb && !isShort)) {
    return 'conjunction';
  }
  // Just after a comma, "both man and woman" is a pair and must stay whole.
  const isPair = before.slice(-2).some(isPunctuated);
  return isShort && !isPair ? 'lastItem' : 'none';
};

/** The costs of the break before each word, and of that after the last. */
const findBreaks = (words, lexicon) => [
  ...words.map((word, n) => {
    if (n === 0) {
      return BREAKS.sentence;
    }
    return BREAKS[
      isPunctuated(word)
        ? punctuatedBreak(words[n - 1], word, lexicon)
        : bareBreak(words.slice(0, n), words.slice(n), lexicon)
    ];
  }),
  BREAKS.sentence,
];

/**
 * Every run of words that lies between two breaks, with the `cost` of cutting
 * there and the `crossing` cost of the breaks within it.
 */
export const findExcerpts = (words, lexicon) => {
  const breaks = findBreaks(words, lexicon);
  return words.flatMap((word, from) => {
    const opener =
      (lexicon.isCoordinator(word.text) && words[from + 1]) || word;
    const opening =
      breaks[from].open +
      DEPENDENT_CLAUSE_COST * lexicon.isSubordinator(opener.text);
    const excerpts = [];
    let crossing = 0;
    for (let to = from + 1; to <= words.length; to++) {
      excerpts.push({ from, to, cost: opening + breaks[to].close, crossing });
      crossing += breaks[to].cross;
    }
    return excerpts.filter(({ cost }) => cost < Infinity);
  });
};

/** The first of the items whose `cost` is least. */
export const cheapest = items =>
  items.reduce((best, item) => (item.cost < best.cost ? item : best), items[0]);
