import { listBadges } from '../../../rules/badges.js';
import { BOOKS } from '../../../rules/books.js';
import { LANGUAGE_CODES } from '../../../rules/languages.js';
import { shuffled } from '../../../rules/random.js';
import { readSources } from '../../../scripts/content/sources.js';

const { lessons, heroes, badges, languages } = readSources();

const LEAST_LESSONS = {
  GEN: 30,
  EXO: 5,
  MAT: 5,
  MRK: 5,
  LUK: 5,
  JHN: 5,
  ACT: 5,
};

const questionsIn = language =>
  Object.values(languages[language].lessons)
    .flatMap(Object.values)
    .flatMap(({ questions }) => questions);

/** The score of a player who picks by `pick`, without knowing the answers. */
const blindScore = (language, pick) => {
  const questions = questionsIn(language);
  const hits = questions.filter(
    ({ right, wrong }, index) =>
      pick(shuffled([right, ...wrong], `run/${index}`)) === right,
  );
  return hits.length / questions.length;
};

const byLength = options => [...options].sort((a, b) => a.length - b.length);

it('has half a year of lessons, across every book', () => {
  expect(lessons.length).toBeGreaterThanOrEqual(180);
  const short = BOOKS.filter(
    book =>
      lessons.filter(lesson => lesson.book === book).length <
      (LEAST_LESSONS[book] ?? 2),
  );
  expect(short).toEqual([]);
});

it('has one free hero among at least 60, each earned in their own book', () => {
  expect(heroes.length).toBeGreaterThanOrEqual(60);
  expect(heroes.filter(hero => !hero.premium).map(({ id }) => id)).toEqual([
    'noah',
  ]);
  const bookOf = id => lessons.find(lesson => lesson.id === id).book;
  expect(
    heroes.filter(hero => hero.lessons.some(id => bookOf(id) !== hero.book)),
  ).toEqual([]);
});

it('has at least 110 badges', () => {
  expect(listBadges(badges).length).toBeGreaterThanOrEqual(110);
});

it.each(LANGUAGE_CODES)('gives no answers away by form in %s', language => {
  expect(questionsIn(language)).toHaveLength(questionsIn('en').length);
  for (const pick of [
    options => options[0],
    options => byLength(options)[0],
    options => byLength(options).pop(),
  ]) {
    expect(blindScore(language, pick)).toBeLessThan(0.45);
  }
});
