export const stepsOfType = ({ steps }, type) =>
  steps.filter(step => step.type === type);

/** The references of a lesson's verse cards, in order. */
export const cardRefs = lesson =>
  stepsOfType(lesson, 'verse').map(({ ref }) => ref);

export const sceneIds = lesson =>
  cardRefs(lesson).map((_, n) => `${lesson.id}-${n + 1}`);

/** `[book, its lessons]` for each book that has any. */
export const lessonsByBook = lessons =>
  [...new Set(lessons.map(({ book }) => book))].map(book => [
    book,
    lessons.filter(lesson => lesson.book === book),
  ]);

/** A lesson's title, cards and questions in a language, if it has them. */
export const textOf = ({ id, book }, language) => language.lessons[book]?.[id];
