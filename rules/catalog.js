import { listBadges } from './badges.js';

/** The id of the scene that a book's cards show when they have none of their own. */
export const BOOK_SCENE = 'default';

export const isQuestion = step => step.type !== 'verse';

const describeLesson = (lesson, repeatedScenes) => {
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
    artworks: steps.filter(
      step => !isQuestion(step) && !repeatedScenes.has(step.sceneId),
    ),
    questions: steps.filter(isQuestion),
  };
};

/**
 * Indexes lessons (`{id, book, steps: [{type, ref}]}`, in Bible order), heroes and
 * badge families.
 * Each step learns its place and the card whose verse it is about. A card is an
 * artwork to collect unless its id is in `repeatedScenes`.
 */
export const createCatalog = ({
  heroes,
  badges: families = [],
  ...content
}) => {
  const repeatedScenes = new Set(content.repeatedScenes);
  const lessons = content.lessons.map(lesson =>
    describeLesson(lesson, repeatedScenes),
  );
  const badges = listBadges(families);
  const lessonsById = new Map(lessons.map(lesson => [lesson.id, lesson]));
  return {
    lessons,
    heroes,
    badges,
    badge: id => badges.find(badge => badge.id === id),
    lesson: id => lessonsById.get(id),
    lessonsOf: book => lessons.filter(lesson => lesson.book === book),
    step: ({ lessonId, stepIndex }) =>
      lessonsById.get(lessonId)?.steps[stepIndex],
    card: sceneId =>
      lessons
        .flatMap(({ cards }) => cards)
        .find(card => card.sceneId === sceneId),
    hero: id => heroes.find(hero => hero.id === id),
    heroesOf: lessonId =>
      heroes.filter(hero => hero.lessons.includes(lessonId)),
  };
};
