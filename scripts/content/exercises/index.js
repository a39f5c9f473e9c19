import { cardRefs, stepsOfType } from '../lessons.js';
import { pickBlank } from './fill.js';
import { pickTiles } from './order.js';

export const isExercise = ({ type }) => type === 'order' || type === 'fill';

/** A card's words. Those that its retelling also uses are its key words. */
const readCard = ({ text, retelling }, lexicon) => {
  const keyRoots = new Set(
    lexicon
      .words(retelling)
      .map(word => word.text)
      .filter(word => !lexicon.isGrammar(word))
      .map(lexicon.root),
  );
  return {
    text,
    words: lexicon.words(text),
    isKeyWord: word =>
      lexicon.carriesMeaning(word) && keyRoots.has(lexicon.root(word)),
  };
};

const deriveExercise = (lesson, { type, ref }, card, tools) => {
  const source = readCard(card, tools.lexicon);
  const isOrdered = stepsOfType(lesson, 'order').some(step => step.ref === ref);
  const tiles = isOrdered ? pickTiles(source, tools.lexicon) : undefined;
  return type === 'order'
    ? tiles && { tiles }
    : pickBlank(source, tiles ?? [], tools);
};

/**
 * A lesson's order and fill exercises by step index, without those that the
 * text cannot give. `cards` has a `{text, retelling}` for each verse step, and
 * `tools` is the language's `{lexicon, usage}`.
 */
export const deriveExercises = (lesson, cards, tools) => {
  const exercises = {};
  lesson.steps.forEach((step, index) => {
    const card = cards[cardRefs(lesson).indexOf(step.ref)];
    const exercise =
      isExercise(step) &&
      card.text &&
      deriveExercise(lesson, step, card, tools);
    if (exercise) {
      exercises[index] = exercise;
    }
  });
  return exercises;
};
