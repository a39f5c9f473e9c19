// Reads what `npm run content` built: all eleven editions where they are installed.
import path from 'node:path';
import { BOOK_SCENE, createCatalog } from '../../../rules/catalog.js';
import { readJson } from '../../../scripts/bibles/files.js';
import { dropUnmatchedQuotes } from '../../../scripts/content/exercises/quotes.js';
import { cardRefs } from '../../../scripts/content/lessons.js';
import { BUILT_CONTENT } from '../../../scripts/paths.js';

const built = name => readJson(path.join(BUILT_CONTENT, `${name}.json`));
const { lessons, editions, prayers } = built('catalog');
const installed = editions.filter(edition => edition.installed);

const lettersOf = text => text.replace(/[^\p{L}\p{N}]/gu, '');

const exerciseSteps = lesson =>
  lesson.steps
    .map((step, index) => ({ ...step, index }))
    .filter(({ type }) => type === 'order' || type === 'fill');

const EXPECT_SOLVABLE = {
  order: ({ tiles }, card) => {
    expect(lettersOf(card)).toContain(lettersOf(tiles.join('')));
    expect(tiles.length).toBeGreaterThanOrEqual(4);
    expect(tiles.length).toBeLessThanOrEqual(10);
    expect(new Set(tiles).size).toBeGreaterThanOrEqual(3);
    for (const tile of tiles) {
      expect(tile).toMatch(/^[\p{L}\p{N}](\S*[\p{L}\p{M}\p{N}’])?$/u);
    }
  },
  fill: ({ before, answer, after, distractors }, card) => {
    const shown = before + answer + after;
    const options = [answer, ...distractors].map(word => word.toLowerCase());
    expect(lettersOf(card)).toContain(lettersOf(shown));
    expect(dropUnmatchedQuotes(shown)).toBe(shown);
    expect(new Set(options).size).toBe(4);
    for (const option of options) {
      expect(`${before} ${after}`.toLowerCase()).not.toContain(option);
    }
  },
};

describe.each(installed.map(({ id }) => id))('%s', edition => {
  test.each(lessons)('$id can be solved from its verses', lesson => {
    const { verses, exercises } = built(`passages/${edition}/${lesson.book}`);
    for (const { type, ref, index } of exerciseSteps(lesson)) {
      if (exercises[lesson.id][index]) {
        EXPECT_SOLVABLE[type](exercises[lesson.id][index], verses[ref].text);
      }
    }
    for (const { text } of Object.values(verses)) {
      expect(dropUnmatchedQuotes(text)).toBe(text);
    }
  });
});

describe.each(installed.filter(({ books }) => books.length === 66))(
  '$id',
  ({ id }) => {
    test('gives nine in ten exercises from its own words', () => {
      const steps = lessons.flatMap(exerciseSteps);
      const given = lessons.flatMap(lesson =>
        Object.keys(
          built(`passages/${id}/${lesson.book}`).exercises[lesson.id],
        ),
      );
      expect(given.length / steps.length).toBeGreaterThanOrEqual(0.9);
    });

    test('has the verse of every prayer', () => {
      expect(Object.keys(built(`passages/${id}/prayers`).verses)).toEqual(
        prayers,
      );
    });
  },
);

describe.each(Object.keys(built('bookNames')))('story lines in %s', code => {
  test.each(lessons)('$id can be played with no Bible', lesson => {
    const { cards, exercises } = built(`text/${code}/lessons/${lesson.book}`)[
      lesson.id
    ];
    for (const { type, ref, index } of exerciseSteps(lesson)) {
      const { story } = cards[cardRefs(lesson).indexOf(ref)];
      EXPECT_SOLVABLE[type](exercises[index], story);
    }
  });
});

test('no picture is collected twice', () => {
  const pictures = createCatalog(built('catalog')).lessons.flatMap(
    ({ book, artworks }) =>
      artworks.map(({ sceneId }) => {
        const scenes = built(`scenes/${book}`);
        return JSON.stringify(scenes[sceneId] ?? scenes[BOOK_SCENE]);
      }),
  );
  expect(pictures.length).toBeGreaterThan(150);
  expect(new Set(pictures).size).toBe(pictures.length);
});
