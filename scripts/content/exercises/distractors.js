import { EDGE, neighbours } from './usage.js';

const DISTRACTOR_COUNT = 3;
const POOL_SIZE = 80;

const WEIGHTS = {
  company: 4,
  form: 3,
  seenOnLeft: 1.4,
  seenOnRight: 0.5,
  commonness: 0.8,
  sharedLetter: 0.08,
  lengthGap: -0.06,
};

const sharedEnding = (a, b) => {
  let size = 0;
  while (size < 3 && a.at(-1 - size) === b.at(-1 - size)) {
    size++;
  }
  return size;
};

/** The words nearest in company and form: only these earn a closer look. */
const findPool = (answer, slot, { lexicon, usage }) => {
  const form = lexicon.form(answer);
  const scores = usage
    .likeness(answer, slot)
    .map(
      (company, place) =>
        WEIGHTS.company * company +
        WEIGHTS.form * (usage.vocabulary[place].form === form),
    );
  const least = scores.slice().sort().at(-POOL_SIZE) ?? 0;
  const pool = [];
  scores.forEach((score, place) => {
    if (score >= least) {
      pool.push({ entry: usage.vocabulary[place], score });
    }
  });
  return pool;
};

const rankRivals = (words, n, tools) => {
  const answer = words[n].text;
  const slot = neighbours(words, n);
  // Any part of speech can stand beside "and" or a comma.
  const [left, right] = [slot.left, slot.right].map(word =>
    word === EDGE || tools.lexicon.isCoordinator(word) ? undefined : word,
  );
  return findPool(answer, slot, tools)
    .map(({ entry, score }) => ({
      word: entry.text,
      fit:
        score +
        WEIGHTS.seenOnLeft * entry.left.has(left) +
        WEIGHTS.seenOnRight * entry.right.has(right) +
        WEIGHTS.commonness * entry.commonness +
        WEIGHTS.sharedLetter * sharedEnding(entry.text, answer) +
        WEIGHTS.lengthGap * Math.abs(entry.text.length - answer.length),
    }))
    .sort((a, b) => b.fit - a.fit);
};

/**
 * The three words most like the nth that its card lacks, and `fit`, the score
 * of the weakest. Undefined if there are not three.
 */
export const pickDistractors = ({ text, words, isKeyWord }, n, tools) => {
  const { lexicon } = tools;
  const lowerText = text.toLowerCase();
  const usedRoots = new Set(
    [...words.map(word => word.text), ...lexicon.synonyms(words[n].text)].map(
      lexicon.root,
    ),
  );
  const distractors = [];
  for (const { word, fit } of rankRivals(words, n, tools)) {
    const root = lexicon.root(word);
    const isOnCard = lowerText.includes(word.toLowerCase()) || isKeyWord(word);
    if (!isOnCard && !usedRoots.has(root)) {
      usedRoots.add(root);
      if (distractors.push(word) === DISTRACTOR_COUNT) {
        return { distractors, fit };
      }
    }
  }
  return undefined;
};
