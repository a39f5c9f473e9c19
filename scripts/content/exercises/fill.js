import { cheapest, findExcerpts } from './breaks.js';
import { pickDistractors } from './distractors.js';
import { dropUnmatchedQuotes } from './quotes.js';
import { hasOpeningCapital, neighbours } from './usage.js';

const SHOWN_WORDS = { least: 3, few: 8, many: 22 };
const COMMONNESS = { low: 0.2, high: 0.45 };

// An excerpt that costs this much to cut is a phrase, not a clause.
const MAX_CUT_COST = 3;

// Finding rivals is the slow part, so only the likeliest blanks are given any.
const SHORTLIST = 5;

// A text with more than this share of the order step's tiles feels the same.
const REPEAT_SHARE = 0.6;

const COSTS = {
  cut: 0.6,
  wordTooFew: 0.25,
  wordTooMany: 0.12,
  tooCommon: 4,
  tooRare: 2.5,
  oneCharacter: 1.5,
  noun: -1.2,
  keyWord: -1.2,
  practised: 3.6,
  practisedText: 3,
};

const OPENING_MARKS = /[“„«‘「『(（¿¡]\s*$/;

/** Where the nth word starts, with the marks that open it. */
const edgeBefore = ({ text, words }, n) => {
  if (n === 0 || n === words.length) {
    return n === 0 ? 0 : text.length;
  }
  return words[n].start - (words[n].gap.match(OPENING_MARKS)?.[0].length ?? 0);
};

const blankIn = (source, { from, to }, n) => {
  const { text: answer, start, end } = source.words[n];
  const shown = [
    source.text.slice(edgeBefore(source, from), start),
    source.text.slice(end, edgeBefore(source, to)),
  ];
  const [before, after] = dropUnmatchedQuotes(shown.join('\0')).split('\0');
  return { before, answer, after: after.replace(/\s*[,;:，、；：—]$/, '') };
};

/** The stretches of the text that can stand alone around a blank. */
const shownChoices = (words, lexicon) =>
  findExcerpts(words, lexicon)
    .filter(({ from, to }) => to - from >= SHOWN_WORDS.least)
    .filter(
      ({ from, to, cost }) => cost < MAX_CUT_COST || to - from === words.length,
    )
    .map(({ from, to, cost }) => ({
      from,
      to,
      cost:
        (to - from < words.length) * COSTS.cut * (cost + 0.2) +
        COSTS.wordTooFew * Math.max(0, SHOWN_WORDS.few - (to - from)) +
        COSTS.wordTooMany * Math.max(0, to - from - SHOWN_WORDS.many),
    }));

/** The places of the other words that would give the nth away. */
const echoesOf = (words, n, lexicon) => {
  const answer = words[n].text.toLowerCase();
  return words.flatMap(({ text }, at) =>
    at !== n &&
    (lexicon.root(text) === lexicon.root(answer) ||
      text.toLowerCase().includes(answer))
      ? [at]
      : [],
  );
};

const mayBeBlank = (words, n, lexicon) =>
  lexicon.carriesMeaning(words[n].text) &&
  !lexicon.isUnsuitable(words[n].text) &&
  !hasOpeningCapital(words, n);

/**
 * A very common word teaches little. Of a rare one too little is known to match
 * it, unless it is plainly a noun. A lone Chinese character may be half a word.
 */
const wordCost = (words, n, { lexicon, usage }) => {
  const commonness = usage.commonness(words[n].text);
  const isNoun = lexicon.seemsNoun(words[n].text, neighbours(words, n));
  return (
    COSTS.oneCharacter * (words[n].text.length === 1) +
    COSTS.tooCommon * Math.max(0, commonness - COMMONNESS.high) +
    (isNoun ? COSTS.noun : COSTS.tooRare * (commonness < COMMONNESS.low))
  );
};

/**
 * Blanks the word that matters most and has the most convincing rivals, or
 * gives undefined if no word will do. The `practised` words, which an order
 * step on the same verse uses, are a last resort.
 */
export const pickBlank = (source, practised, tools) => {
  const { lexicon } = tools;
  const { words, isKeyWord } = source;
  const choices = shownChoices(words, lexicon).map(choice => {
    const shown = words.slice(choice.from, choice.to);
    const repeats = shown.filter(({ text }) => practised.includes(text)).length;
    const isRepeat = repeats > shown.length * REPEAT_SHARE;
    return { ...choice, cost: choice.cost + COSTS.practisedText * isRepeat };
  });

  const candidates = words.flatMap(({ text }, n) => {
    if (!mayBeBlank(words, n, lexicon)) {
      return [];
    }
    const echoes = echoesOf(words, n, lexicon);
    const shown = cheapest(
      choices.filter(({ from, to }) => {
        const holds = at => from <= at && at < to;
        return holds(n) && !echoes.some(holds);
      }),
    );
    if (!shown) {
      return [];
    }
    const cost =
      shown.cost +
      wordCost(words, n, tools) +
      COSTS.keyWord * isKeyWord(text) +
      COSTS.practised * practised.includes(text);
    return [{ cost, shown, n }];
  });

  const best = cheapest(
    candidates
      .sort((a, b) => a.cost - b.cost)
      .slice(0, SHORTLIST)
      .map(blank => ({ ...blank, ...pickDistractors(source, blank.n, tools) }))
      .filter(({ distractors }) => distractors)
      .map(blank => ({ ...blank, cost: blank.cost - blank.fit })),
  );
  return (
    best && {
      ...blankIn(source, best.shown, best.n),
      distractors: best.distractors,
    }
  );
};
