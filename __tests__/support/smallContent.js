import { createCatalog } from '../../rules/catalog.js';

const lessonOf = (id, book) => {
  const steps = (verse, types) =>
    types.map(type => ({ type, ref: `${book}.1.${verse}` }));
  return {
    id,
    book,
    steps: [
      ...steps(1, ['verse', 'choice', 'order']),
      ...steps(2, ['verse', 'fill', 'choice', 'choice']),
    ],
  };
};

/** The steps that are questions, in every lesson. A finished lesson pays 70 XP. */
export const QUESTIONS = [1, 2, 4, 5, 6];

export const content = {
  lessons: [
    lessonOf('creation', 'GEN'),
    lessonOf('flood', 'GEN'),
    lessonOf('exodus', 'EXO'),
  ],
  heroes: [
    { id: 'noah', premium: false, lessons: ['creation', 'flood'] },
    { id: 'shem', premium: true, lessons: ['flood'] },
    { id: 'moses', premium: true, lessons: ['exodus'] },
  ],
  badges: [],
};

export const catalog = createCatalog(content);
