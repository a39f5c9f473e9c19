export const MIN_TILES = 4;
export const MAX_TILES = 10;
const MIN_DISTINCT = 3;
const BEST_SIZE = 7;

// What it costs for the tiles to open at, close at or run across each kind of
// break. The cheapest run of words is the one most like a whole sentence.
const COSTS = {
  sentence: { open: 0, close: 0, cross: 6 },
  speech: { open: 0.5, close: 4, cross: 1.5 },
  pause: { open: 1, close: 0.5, cross: 2 },
  clause: { open: 1.5, close: 1.5, cross: 0.3 },
  comma: { open: 3.5, close: 3.5, cross: 0.3 },
  conjunction: { open: 4.5, close: 3, cross: 0 },
  none: { open: Infinity, close: Infinity, cross: 0 },
};
const DEPENDENT_CLAUSE_COST = 3;

export const SENTENCE_END = /[.!?。！？]/;

const breakBefore = (words, n, lexicon) => {
  if (n === 0 || n === words.length || SENTENCE_END.test(words[n].gap)) {
    return 'sentence';
  }
  const { gap, text } = words[n];
  const previous = words[n - 1].text;
  if (/[“„«「]|[:：]/.test(gap)) {
    return 'speech';
  }
  if (/[;；—]/.test(gap)) {
    return 'pause';
  }
  const joins = lexicon.isCoordinator(text) || lexicon.isSubordinator(text);
  const ends = lexicon.endsClause(previous);
  if (/[,，、\n]/.test(gap)) {
    return joins || ends || gap.includes('，') ? 'clause' : 'comma';
  }
  if (ends && gap === ' ') {
    return 'clause';
  }
  return joins && !lexicon.isGrammar(previous) ? 'conjunction' : 'none';
};

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/**
 * The words of the text's best whole clause of 4 to 10 tiles,
 * or undefined if it has none.
 */
export const pickClause = (text, lexicon) => {
  const words = lexicon.words(text);
  const costs = [...words, null].map(
    (_, n) => COSTS[breakBefore(words, n, lexicon)],
  );
  let best = { cost: Infinity };
  for (let from = 0; from < words.length; from++) {
    const last = Math.min(from + MAX_TILES, words.length);
    for (let to = from + MIN_TILES; to <= last; to++) {
      const clause = words.slice(from, to);
      const cost =
        costs[from].open +
        costs[to].close +
        sum(costs.slice(from + 1, to).map(({ cross }) => cross)) +
        (lexicon.isSubordinator(clause[0].text) ? DEPENDENT_CLAUSE_COST : 0) +
        Math.abs(clause.length - BEST_SIZE) / 4;
      const distinct = new Set(clause.map(word => word.text)).size;
      if (cost < best.cost && distinct >= MIN_DISTINCT) {
        best = { cost, clause };
      }
    }
  }
  return best.clause;
};
