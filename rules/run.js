import { isQuestion } from './catalog.js';
import { questionId } from './records.js';

export const QUIZ_LENGTH = 5;

/**
 * One go at a lesson or quiz: the lessons it has been let into, the questions
 * solved and ever missed, and its XP.
 */
export const NEW_RUN = { admitted: [], solved: [], missed: [], xp: 0 };

export const rightFirstTime = ({ solved, missed }) =>
  solved.filter(id => !missed.includes(id)).length;

/** The share of questions that were right at the first try, from 0 to 100. */
export const accuracyOf = run =>
  Math.round((100 * rightFirstTime(run)) / run.solved.length);

/**
 * What is left of a run: the steps not yet reached, then the missed questions.
 * It follows from the answers given, so a run resumes rightly whenever it was cut
 * off. `cursor` counts the steps passed, and only matters for verse cards.
 */
export const stepsLeft = (steps, { solved, missed }, cursor) => {
  const tried = steps.map(
    step =>
      isQuestion(step) &&
      (solved.includes(questionId(step)) || missed.includes(questionId(step))),
  );
  const reached = Math.max(cursor, tried.lastIndexOf(true) + 1);
  const ahead = steps.filter((step, index) =>
    isQuestion(step) ? !tried[index] : index >= reached,
  );
  const returning = missed
    .filter(id => !solved.includes(id))
    .map(id => steps.find(step => isQuestion(step) && questionId(step) === id));
  return [...ahead, ...returning];
};
