import { bar, box, each, leaf, oval } from '../geometry.js';
import { flat, line, movedShapes, shining } from '../paint.js';
import { HOUSEHOLD } from '../pieces/household.js';
import { TREASURES } from '../pieces/treasures.js';

const WOOD = '#6b4034';

const inHand = (piece, scale, x, y) => () =>
  movedShapes(piece.draw({}), { scale, x, y });

/** What a person can hold, drawn about the leading hand. */
export const PROPS = {
  staff: () => [line(WOOD, 2.2, 'M1 -26L-1 62')],
  crook: () => [line(WOOD, 2.2, 'M-1 64L1 -28C1 -40 14 -40 13 -29')],
  spear: () => [flat('shade', bar(-22, 8, 26, -10, 1), leaf(24, -9, 13, 69))],
  hammer: () => [
    flat(WOOD, bar(-2, 4, 5, -13, 1.2), bar(0, -16, 11, -11, 3.2)),
  ],
  hoe: () => [
    flat(WOOD, bar(-20, -18, 27, 41, 1.2), 'M25 36L30 40L22 50L16 45Z'),
  ],
  fruit: () => [shining(flat('#ff4d4d', oval(2, -4, 4.6)))],
  bricks: () => [
    flat('#dc6f45', each(box, '-27 -6 14 6, -12 -6 14 6, -20 -13 14 6')),
  ],
  plank: () => [flat('#e0a568', bar(-56, 0, 30, -5, 2.8))],
  firewood: () => [
    flat(WOOD, each(bar, '-42 10 8 -4 2.2, -44 5 5 -9 2.2, -38 -1 9 -13 2')),
  ],
  bow: () => [
    line('#f7e4c0', 0.6, 'M-8 -28L-8 28'),
    line(WOOD, 2.2, 'M-8 -28Q9 0 -8 28'),
  ],
  baby: inHand(HOUSEHOLD.baby, 0.14, -4, 1),
  pitcher: inHand(HOUSEHOLD.pitcher, 0.22, 6, 8),
  bowl: inHand(HOUSEHOLD.bowl, 0.13, 4, -1),
  bread: inHand(HOUSEHOLD.basket, 0.16, 4, -1),
  bundle: () => [
    line(WOOD, 2, 'M5 -2L-42 14'),
    flat('#e8c48c', oval(-38, 25, 9, 10), 'M-43 9L-33 9L-38 18Z'),
  ],
  scroll: inHand(HOUSEHOLD.scroll, 0.15, 9, 5),
  cup: inHand(TREASURES.cup, 0.2, 1, 5),
  ring: inHand(TREASURES.ring, 0.11, 4, 0),
};
