import { jaModel, Parser } from 'budoux';

// Each splitter gives a text's words as spans, `{start, end}`.

const LETTERS = /[\p{L}\p{M}\p{N}]+/gu;
const SPACED_WORD =
  /[\p{L}\p{M}\p{N}]+(?:(?:['’-]|(?<=\d)[.,](?=\d))[\p{L}\p{M}\p{N}]+)*(?:(?<!‘[^’]*)’)?/gu;

const spansOf = (text, pattern) =>
  [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    start: index,
    end: index + match.length,
  }));

/** `LORD’s`, `l’abîme`, `sons’` and `peut-être` are each one word. */
export const splitSpaced = text => spansOf(text, SPACED_WORD);

const termsPattern = terms =>
  new RegExp(
    terms
      .flatMap(term => term.match(LETTERS) ?? [])
      .sort((a, b) => b.length - a.length)
      .join('|'),
    'gu',
  );

const isInside = (spans, at) =>
  spans.some(({ start, end }) => start < at && at < end);

/** Cuts at punctuation, and at those of the breaks that split no term. */
const cut = (text, breaks, terms) => {
  const allowed = [...new Set(breaks)]
    .filter(at => !isInside(terms, at))
    .sort((a, b) => a - b);
  return spansOf(text, LETTERS).flatMap(run => {
    const starts = [run.start, ...allowed.filter(at => isInside([run], at))];
    return starts.map((start, n) => ({ start, end: starts[n + 1] ?? run.end }));
  });
};

/** Joins each word to the one that it touches, where `belongs` says so. */
const joined = (text, spans, belongs) => {
  const words = [];
  const textOf = ({ start, end }) => text.slice(start, end);
  for (const span of spans) {
    const last = words.at(-1);
    if (last?.end === span.start && belongs(textOf(last), textOf(span))) {
      last.end = span.end;
    } else {
      words.push({ ...span });
    }
  }
  return words;
};

/** Phrases, each a word with its particles: 神は, 創造された. */
export const japaneseSplitter = ({ terms, keepWhole, beginnings }) => {
  const parser = new Parser(jaModel);
  const pattern = termsPattern(terms);
  const wordPattern = termsPattern(keepWhole);
  // BudouX errs most in long runs of kana, which the listed words part.
  const listedBreaks = text =>
    spansOf(text, wordPattern).flatMap(({ start, end }) =>
      /^\p{sc=Han}/u.test(text.slice(end)) ? [start, end] : [start],
    );
  return text =>
    joined(
      text,
      cut(
        text,
        [...parser.parseBoundaries(text), ...listedBreaks(text)],
        spansOf(text, pattern),
      ),
      (last, next) =>
        beginnings.includes(last) || /^\p{sc=Hiragana}$/u.test(next),
    );
};

/**
 * Dictionary words, each with its particle. The segmenter leaves a word that it
 * does not know as lone characters, so those are paired up again.
 */
export const chineseSplitter = ({
  terms,
  beginnings,
  endings,
  functionWords,
  names,
}) => {
  const standsAlone = new Set([...functionWords, ...names]);
  const isFragment = word => word.length === 1 && !standsAlone.has(word);
  const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });
  const pattern = termsPattern(terms);
  return text => {
    const known = spansOf(text, pattern);
    const edges = known.flatMap(({ start, end }) => [start, end]);
    // Segmenting between the terms keeps a name from disturbing its neighbours.
    const breaks = [0, ...edges].flatMap((from, n) =>
      [...segmenter.segment(text.slice(from, edges[n]))].map(
        ({ index }) => from + index,
      ),
    );
    return joined(
      text,
      cut(text, breaks, known),
      (last, next) =>
        beginnings.includes(last) ||
        endings.includes(next) ||
        (isFragment(last) && isFragment(next)),
    );
  };
};
