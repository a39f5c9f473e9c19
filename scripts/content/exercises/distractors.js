import { EDGE, neighbours } from './usage.js';

const DISTRACTOR_COUNT = 3;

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

const scoreVocabulary = (words, n, { lexicon, usage }) => {
  const answer = words[n].text;
  const form = lexicon.form(answer);
  const slot = neighbours(words, n);
  const company = usage.likeness(answer, slot);
  // Any part of speech can stand beside "and" or a comma.
  const [left, right] = [slot.left, slot.right].map(word =>
    word === EDGE || lexicon.isCoordinator(word) ? undefined : word,
  );
  return usage.vocabulary.map(
    (entry, place) =>
      WEIGHTS.company * company[place] +
      WEIGHTS.form * (entry.form === form) +
      WEIGHTS.seenOnLeft * entry.left.has(left) +
      WEIGHTS.seenOnRight * entry.right.has(right) +
      WEIGHTS.commonness * entry.commonness +
      WEIGHTS.sharedLetter * sharedEnding(entry.text, answer) +
      WEIGHTS.lengthGap * Math.abs(entry.text.length - answer.length),
  );
};

/**
 * The three words most like the nth that its card lacks, and `fit`, the score
 * of the weakest. Undefined if there are not three.
 */
export const pickDistractors = ({ text, words, isKeyWord }, n, tools) => {
  const { lexicon, usage } = tools;
  const scores = scoreVocabulary(words, n, tools);
  const lowerText = text.toLowerCase();
  const usedRoots = new Set(
    [...words.map(word => word.text), ...lexicon.synonyms(words[n].text)].map(
      lexicon.root,
    ),
  );
  const distractors = [];
  for (let tried = 0; tried < scores.length; tried++) {
    const fit = Math.max(...scores);
    const place = scores.indexOf(fit);
    const { text: word, root } = usage.vocabulary[place];
    scores[place] = -Infinity;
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
