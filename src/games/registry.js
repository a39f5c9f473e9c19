/**
 * A step type is one file. It exports its component, which takes `{content, seed,
 * value, onChange, isMarked}`, and for a question a `marking` of `isReady(content,
 * value)`, `isRight(content, value)` and `solution(content)`.
 */
const STEP_TYPES = {
  verse: () => require('./VerseStep'),
  choice: () => require('./ChoiceStep'),
  order: () => require('./OrderStep'),
  fill: () => require('./FillStep'),
};

export const stepType = type => STEP_TYPES[type]();
