import { neighbours } from './usage.js';

export const DISTRACTOR_COUNT = 3;

const WEIGHTS = {
  company: 4,
  form: 2,
  seenAfterLeft: 1.2,
  seenBeforeRight: 0.6,
  sharedLetter: 0.1,
  lengthGap: -0.06,
};

const sharedEnding = (a, b) =>
  [1, 2, 3].filter(size => a.slice(-size) === b.slice(-size)).length;

/**
 * The three words most like the nth that the text lacks, and `fit`, the score
 * of the weakest. Undefined if there are not three.
 */
export const pickDistractors = ({ text, words }, n, { lexicon, usage }) => {
  const answer = words[n].text;
  const form = lexicon.form(answer);
  const slot = neighbours(words, n);
  const company = usage.likeness(answer, slot);
  const ranked = usage.vocabulary
    .map((entry, place) => ({
      entry,
      score:
        WEIGHTS.company * company[place] +
        WEIGHTS.form * (entry.form === form) +
        WEIGHTS.seenAfterLeft * entry.left.has(slot.left) +
        WEIGHTS.seenBeforeRight * entry.right.has(slot.right) +
        WEIGHTS.sharedLetter * sharedEnding(entry.text, answer) +
        WEIGHTS.lengthGap * Math.abs(entry.text.length - answer.length),
    }))
    .sort((a, b) => b.score - a.score);

  const usedRoots = new Set(words.map(word => lexicon.root(word.text)));
  const lowerText = text.toLowerCase();
  const distractors = [];
  for (const { entry, score } of ranked) {
    if (
      usedRoots.has(entry.root) ||
      lowerText.includes(entry.text.toLowerCase())
    ) {
      continue;
    }
    usedRoots.add(entry.root);
    if (distractors.push(entry.text) === DISTRACTOR_COUNT) {
      return { distractors, fit: score };
    }
  }
  return undefined;
};
