import { cardRefs } from '../lessons.js';
import { pickBlank } from './fill.js';
import { pickClause } from './order.js';

export const isExercise = ({ type }) => type === 'order' || type === 'fill';

const tilesOf = (text, lexicon) =>
  pickClause(text, lexicon)?.map(word => word.text);

const deriveExercise = ({ type, ref }, steps, card, tools) => {
  if (type === 'order') {
    const tiles = tilesOf(card.text, tools.lexicon);
    return tiles && { tiles };
  }
  const isAlsoOrdered = steps.some(
    step => step.type === 'order' && step.ref === ref,
  );
  const practised = isAlsoOrdered ? tilesOf(card.text, tools.lexicon) : [];
  return pickBlank(card.text, { retelling: card.retelling, practised }, tools);
};

/**
 * A lesson's order and fill exercises by step index, without those that the
 * text cannot give. `cards` has a `{text, retelling}` for each verse step, and
 * `tools` is the language's `{lexicon, usage}`.
 */
export const deriveExercises = (lesson, cards, tools) => {
  const { steps } = lesson;
  const exercises = {};
  steps.forEach((step, index) => {
    const card = cards[cardRefs(lesson).indexOf(step.ref)];
    const exercise =
      isExercise(step) && card.text && deriveExercise(step, steps, card, tools);
    if (exercise) {
      exercises[index] = exercise;
    }
  });
  return exercises;
};
