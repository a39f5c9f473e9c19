import { shuffled } from '../../rules/random.js';

const UNSPACED = ['ja', 'zh'];

export const joinTiles = (words, language) =>
  words.join(UNSPACED.includes(language) ? '' : ' ');

/** Tiles are told apart by their words, so equal ones are interchangeable. */
export const isInOrder = (tiles, order) =>
  order.length === tiles.length &&
  order.every(
    (tile, place) => tiles[tile].toLowerCase() === tiles[place].toLowerCase(),
  );

/** The tiles' indexes in an order that is never the answer. */
export const dealTiles = (tiles, seed) => {
  const dealt = shuffled([...tiles.keys()], seed);
  return isInOrder(tiles, dealt) ? [...dealt.slice(1), dealt[0]] : dealt;
};
