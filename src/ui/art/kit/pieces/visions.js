import { box, each, oval, path, times } from '../geometry.js';
import { downward, faint, flat, line, shining } from '../paint.js';
import { floating, standing } from './kinds.js';

export const HEART =
  'M0 -22C14 -56 58 -40 48 -4C42 16 16 32 0 46C-16 32 -42 16 -48 -4C-58 -40 -14 -56 0 -22Z';

export const VISIONS = {
  // Holds what someone dreams or foretells. Its tail points down and left.
  dream: floating(({ colour = '#fff6dc' }) => [
    faint(
      0.94,
      shining(
        flat(
          colour,
          each(
            oval,
            '0 0 44 20, -36 -4 14, -20 -14 15 12, 2 -16 17 12, 23 -13 15 12, 37 -1 13, 26 12 15 11, 2 15 18 10, -23 12 16 11, -42 26 4, -48 33 2.4',
          ),
        ),
      ),
    ),
  ]),

  heart: floating(({ colour = '#ff5c7c' }) => [shining(flat(colour, HEART))]),

  // Climbs to the right: each step is 6.25 up and 5 along.
  stairway: standing(0, () => [
    shining(
      flat(
        downward(-100, 0, [0, '#ffe9a0'], [0.4, '#f5a63c'], [1, '#c9683c']),
        ...times(16, i => box(i * 5 - 56, -(i + 1) * 6.25, 36 - i, 6.3)),
      ),
    ),
    shining(
      line(
        '#fff3c4',
        0.5,
        ...times(
          16,
          i => path`M${i * 5 - 56} ${-i * 6.25}L${i * 4 - 20} ${-i * 6.25}`,
        ),
      ),
    ),
  ]),
};
