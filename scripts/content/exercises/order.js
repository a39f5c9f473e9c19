import { cheapest, findExcerpts } from './breaks.js';

export const MIN_TILES = 4;
export const MAX_TILES = 10;
const MIN_DISTINCT = 3;

const BEST_SIZE = 7.5;
const SIZE_COST = 0.35;
const KEY_WORD_BONUS = 0.6;
const MAX_KEY_WORDS = 3;

/**
 * The tiles of the text's best whole clause, or undefined if it has none of
 * 4 to 10 words. Tiles carry no punctuation, which would give the order away.
 */
export const pickTiles = ({ words, isKeyWord }, lexicon) =>
  cheapest(
    findExcerpts(words, lexicon)
      .filter(
        ({ from, to }) => to - from >= MIN_TILES && to - from <= MAX_TILES,
      )
      .map(({ from, to, cost, crossing }) => {
        const tiles = words.slice(from, to).map(({ text }) => text);
        const keyWords = new Set(tiles.filter(isKeyWord)).size;
        return {
          tiles,
          cost:
            cost +
            crossing +
            SIZE_COST * Math.abs(tiles.length - BEST_SIZE) -
            KEY_WORD_BONUS * Math.min(keyWords, MAX_KEY_WORDS),
        };
      })
      .filter(({ tiles }) => new Set(tiles).size >= MIN_DISTINCT),
  )?.tiles;
