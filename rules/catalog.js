export const isQuestion = step => step.type !== 'verse';

const describeLesson = lesson => {
  const indexed = lesson.steps.map((step, stepIndex) => ({
    ...step,
    lessonId: lesson.id,
    stepIndex,
  }));
  const cards = indexed.filter(step => !isQuestion(step));
  const steps = indexed.map(step => {
    const card = cards.findIndex(({ ref }) => ref === step.ref);
    return { ...step, card, sceneId: `${lesson.id}-${card + 1}` };
  });
  return {
    ...lesson,
    steps,
    cards: steps.filter(step => !isQuestion(step)),
    questions: steps.filter(isQuestion),
  };
};

/**
 * Indexes lessons (`{id, book, steps: [{type, ref}]}`, in Bible order) and heroes.
 * Each step learns its place and the card whose verse it is about.
 */
export const createCatalog = content => {
  const lessons = content.lessons.map(describeLesson);
  const lessonsById = new Map(lessons.map(lesson => [lesson.id, lesson]));
  return {
    lessons,
    heroes: content.heroes,
    lesson: id => lessonsById.get(id),
    lessonsOf: book => lessons.filter(lesson => lesson.book === book),
    step: ({ lessonId, stepIndex }) =>
      lessonsById.get(lessonId)?.steps[stepIndex],
    card: sceneId =>
      lessons
        .flatMap(({ cards }) => cards)
        .find(card => card.sceneId === sceneId),
    hero: id => content.heroes.find(hero => hero.id === id),
    heroesOf: lessonId =>
      content.heroes.filter(hero => hero.lessons.includes(lessonId)),
  };
};
