import fc from 'fast-check';
import { dealTiles, isInOrder, joinTiles } from '../../src/games/tiles.js';

const TILES = 'In the beginning God created the heaven and the earth'.split(
  ' ',
);

test.each([
  [1, 5, 8],
  [1, 8, 5],
  [5, 1, 8],
  [5, 8, 1],
  [8, 1, 5],
  [8, 5, 1],
])('the three “the” tiles are right as %i, %i, %i', (a, b, c) => {
  expect(isInOrder(TILES, [0, a, 2, 3, 4, b, 6, 7, c, 9])).toBe(true);
});

test('a misplaced or missing tile is wrong', () => {
  expect(isInOrder(TILES, [0, 1, 2, 3, 4, 5, 9, 7, 8, 6])).toBe(false);
  expect(isInOrder(TILES, [0, 1, 2])).toBe(false);
});

test('a deal has every tile once, is never the answer, and keeps to its seed', () => {
  const words = fc
    .array(fc.constantFrom('the', 'The', 'light'), { maxLength: 5 })
    .map(rest => ['the', 'light', ...rest]);
  fc.assert(
    fc.property(words, fc.string(), (tiles, seed) => {
      const dealt = dealTiles(tiles, seed);
      expect([...dealt].sort()).toEqual([...tiles.keys()]);
      expect(isInOrder(tiles, dealt)).toBe(false);
      expect(dealTiles(tiles, seed)).toEqual(dealt);
    }),
    { seed: 2027 },
  );
});

test('tiles join with spaces only in languages that have them', () => {
  expect(joinTiles(['起初', '神', '创造', '天地'], 'zh')).toBe(
    '起初神创造天地',
  );
  expect(joinTiles(['태초에', '하나님이'], 'ko')).toBe('태초에 하나님이');
});
