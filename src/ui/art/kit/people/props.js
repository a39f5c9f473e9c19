import { bar, box, each, leaf, oval } from '../geometry.js';
import { flat, line, shining } from '../paint.js';

const WOOD = '#6b4034';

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
};
