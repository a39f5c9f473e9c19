import { pickDistractors } from './distractors.js';
import { SENTENCE_END } from './order.js';
import { dropUnmatchedQuotes } from './quotes.js';
import { hasOpeningCapital } from './usage.js';

// A longer text is cut down to the sentence that holds the blank.
const MAX_SHOWN_WORDS = 24;
const MIN_SHOWN_WORDS = 6;

const KEY_WORD_BONUS = 1.2;
const PRACTISED_PENALTY = 2.5;

const OPENING_MARKS = /[“„«‘「『(（¿¡]\s*$/;

/** Where a word's sentence starts, with the marks that open it. */
const openingOf = ({ start, gap }) =>
  start - (gap.match(OPENING_MARKS)?.[0].length ?? 0);

const shownRange = ({ text, words }, n) => {
  const opens = (word, at) => at > 0 && SENTENCE_END.test(word.gap);
  const first = words.findLastIndex((word, at) => at <= n && opens(word, at));
  const next = words.findIndex((word, at) => at > n && opens(word, at));
  const size = (next < 0 ? words.length : next) - Math.max(first, 0);
  if (words.length <= MAX_SHOWN_WORDS || size < MIN_SHOWN_WORDS) {
    return [0, text.length];
  }
  return [
    first < 0 ? 0 : openingOf(words[first]),
    next < 0 ? text.length : openingOf(words[next]),
  ];
};

const blankAt = (source, n, lexicon) => {
  const { text, words } = source;
  const { text: answer, start, end } = words[n];
  const [from, to] = shownRange(source, n);
  const root = lexicon.root(answer);
  const [before, after] = dropUnmatchedQuotes(
    `${text.slice(from, start)}\0${text.slice(end, to)}`,
  ).split('\0');
  const isGivenAway =
    `${before} ${after}`.toLowerCase().includes(answer.toLowerCase()) ||
    words.some(
      (word, at) =>
        at !== n &&
        word.start >= from &&
        word.end <= to &&
        lexicon.root(word.text) === root,
    );
  return isGivenAway ? undefined : { before, answer, after };
};

/**
 * Blanks the word that matters most and has the most convincing rivals, or
 * gives undefined if no word will do. Words that `retelling` also uses count as
 * key words; the `practised` ones, an order step's tiles, are a last resort.
 */
export const pickBlank = (text, { retelling, practised = [] }, tools) => {
  const { lexicon } = tools;
  const words = lexicon.words(text);
  const source = { text, words };
  const keyRoots = lexicon
    .words(retelling)
    .map(word => lexicon.root(word.text));
  let best = { score: -Infinity };
  words.forEach((word, n) => {
    const blank =
      lexicon.carriesMeaning(word.text) &&
      !lexicon.isUnsuitable(word.text) &&
      !hasOpeningCapital(words, n) &&
      blankAt(source, n, lexicon);
    const rivals = blank && pickDistractors(source, n, tools);
    if (!rivals) {
      return;
    }
    const score =
      rivals.fit +
      KEY_WORD_BONUS * keyRoots.includes(lexicon.root(word.text)) -
      PRACTISED_PENALTY * practised.includes(word.text);
    if (score > best.score) {
      best = { score, exercise: { ...blank, distractors: rivals.distractors } };
    }
  });
  return best.exercise;
};
