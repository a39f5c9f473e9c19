import { randomUUID } from 'node:crypto';

const QUESTIONS = [1, 2, 3, 4, 5];

const lessonOf = (id, book) => {
  const ref = `${book}.1.1`;
  const questions = QUESTIONS.map(() => ({ type: 'choice', ref }));
  return { id, book, steps: [{ type: 'verse', ref }, ...questions] };
};

/** Lessons of one card and five questions, so that finishing one pays 70 XP. */
export const content = {
  lessons: [
    lessonOf('first', 'GEN'),
    lessonOf('second', 'GEN'),
    lessonOf('paid', 'EXO'),
  ],
  heroes: [{ id: 'noah', premium: false, lessons: ['first', 'second'] }],
};

export const event = (type, fields) => ({
  id: randomUUID(),
  type,
  at: new Date(Date.now()).toISOString(),
  utcOffset: 0,
  ...fields,
});

export const answer = fields =>
  event('answer', {
    runId: randomUUID(),
    lessonId: 'first',
    stepIndex: 1,
    correct: true,
    ...fields,
  });

const run = (lastType, fields) => {
  const shared = { runId: randomUUID(), lessonId: 'first', ...fields };
  return [
    ...QUESTIONS.map(stepIndex => answer({ ...shared, stepIndex })),
    event(lastType, shared),
  ];
};

export const lesson = fields => run('lessonDone', fields);

/** Pays 70 + 65 + 5 XP, and the bonus of 25. */
export const dailySet = fields => [
  ...lesson(fields),
  ...run('quizDone', fields),
  event('prayerDone', fields),
  event('heroViewed', fields),
];

export const report = fields =>
  event('questionReported', {
    lessonId: 'first',
    stepIndex: 1,
    reason: 'typo',
    text: 'A word is missing.',
    language: 'en',
    translation: 'WEB',
    ...fields,
  });

export const statusesOf = ({ results }) =>
  results.map(({ status, code }) => code ?? status);
