import { isCapitalised } from './writingSystems.js';

export const EDGE = '|';
const SIDES = ['left', 'right'];

// Rarer words than these are too often obscure, or the names of people.
const VOCABULARY_SIZE = 2000;

const touches = word => word && word.gap.trim() === '';

/** The words on either side of the nth, unless punctuation comes between. */
export const neighbours = (words, n) => ({
  left: n > 0 && touches(words[n]) ? words[n - 1].text.toLowerCase() : EDGE,
  right: touches(words[n + 1]) ? words[n + 1].text.toLowerCase() : EDGE,
});

/** A capital at the start of a sentence says nothing about the word. */
export const hasOpeningCapital = (words, n) =>
  isCapitalised(words[n].text) && (n === 0 || words[n].gap !== ' ');

const add = (counts, key, amount = 1) =>
  counts.set(key, (counts.get(key) ?? 0) + amount);

const countWords = (texts, lexicon) => {
  const entries = new Map();
  for (const words of texts.map(lexicon.words)) {
    words.forEach(({ text }, n) => {
      if (hasOpeningCapital(words, n)) {
        return;
      }
      if (!entries.has(text)) {
        entries.set(text, {
          text,
          count: 0,
          left: new Map(),
          right: new Map(),
        });
      }
      const entry = entries.get(text);
      const { left, right } = neighbours(words, n);
      entry.count++;
      add(entry.left, left);
      add(entry.right, right);
    });
  }
  return entries;
};

/** Neighbour counts as a unit vector, where grammar words weigh the most. */
const profileOf = (counts, lexicon) => {
  const features = new Map();
  for (const [word, count] of counts) {
    add(features, word, count);
    if (word !== EDGE && !lexicon.isGrammar(word)) {
      add(features, `-${lexicon.form(word)}`, count);
    }
  }
  const length = Math.sqrt([...features.values()].reduce((a, b) => a + b));
  return [...features].map(([name, count]) => [
    name,
    Math.sqrt(count) / length,
  ]);
};

const indexByFeature = (vocabulary, side, lexicon) => {
  const index = new Map();
  vocabulary.forEach((entry, place) => {
    for (const [feature, weight] of profileOf(entry[side], lexicon)) {
      if (!index.has(feature)) {
        index.set(feature, { places: [], weights: [] });
      }
      index.get(feature).places.push(place);
      index.get(feature).weights.push(weight);
    }
  });
  return index;
};

/**
 * Learns from a body of text which words keep the same company. Those that do
 * are mostly the same part of speech, in the same gender, number and case.
 */
export const studyUsage = (texts, lexicon) => {
  const entries = countWords(texts, lexicon);
  const words = [...entries.values()]
    .filter(({ text }) => lexicon.carriesMeaning(text))
    .filter(({ text }) => !lexicon.isUnsuitable(text))
    .sort((a, b) => b.count - a.count)
    .slice(0, VOCABULARY_SIZE);

  /** From 0, for a word seen once at most, to 1 for the commonest. */
  const commonness = text =>
    Math.log(entries.get(text)?.count ?? 1) / Math.log(words[0].count + 1);

  const vocabulary = words.map(entry => ({
    ...entry,
    commonness: commonness(entry.text),
    form: lexicon.form(entry.text),
  }));
  const indexes = SIDES.map(side => indexByFeature(vocabulary, side, lexicon));

  /** For each vocabulary word, 0 to 1: how like this word in this slot it is. */
  const likeness = (text, slot) => {
    const [left, right] = SIDES.map((side, n) => {
      const counts = add(new Map(entries.get(text)?.[side]), slot[side]);
      const cosines = new Float64Array(vocabulary.length);
      for (const [feature, own] of profileOf(counts, lexicon)) {
        const { places = [], weights } = indexes[n].get(feature) ?? {};
        for (let at = 0; at < places.length; at++) {
          cosines[places[at]] += own * weights[at];
        }
      }
      return cosines;
    });
    return left.map(
      (cosine, n) => (cosine + right[n] + 2 * cosine * right[n]) / 4,
    );
  };

  return { vocabulary, commonness, likeness };
};
