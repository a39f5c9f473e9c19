import { bar, each, leaf, moved, oval, times, toward } from '../geometry.js';
import { flat, line } from '../paint.js';
import { standing } from './kinds.js';

export const GRAPES = each(
  (x, y) => oval(x, y, 3.4),
  '-6.6 0, 0 0, 6.6 0, -3.4 5.8, 3.4 5.8, -6 -5, 6 -5, 0 -6, 0 11.6',
);

export const CROPS = {
  sheaf: standing(26, ({ colour = '#ffd25e' }) => [
    line(
      '#d99a34',
      3.4,
      ...times(
        7,
        i =>
          `M${(3 - i) * 6} -1L0 -36L${toward([0, -36], i * 11 - 33, 40)
            .map(Math.round)
            .join(' ')}`,
      ),
    ),
    flat(
      colour,
      ...times(7, i =>
        leaf(...toward([0, -36], i * 11 - 33, 32), 33, i * 13 - 39, 9),
      ),
    ),
    flat('#a8502c', bar(-7, -36, 7, -36, 3.4)),
  ]),

  vine: standing(0, ({ colour = '#8a44b8' }) => [
    line(
      '#6b4034',
      4,
      'M-52 0L-52 -84M52 0L52 -84M-62 -82L62 -82M0 0C-12 -26 12 -44 0 -80',
    ),
    flat(
      'leaf',
      ...times(9, i => oval(i * 15 - 60, -84 + (i % 2) * 6, 12, 10)),
    ),
    flat(
      'leafLit',
      ...times(8, i => leaf(i * 15 - 54, -84, 17, i % 2 ? 40 : -36, 8)),
    ),
    flat(
      colour,
      ...[
        [-38, -64],
        [-15, -60],
        [18, -63],
        [39, -59],
      ].map(([x, y]) => moved(GRAPES, { x, y })),
    ),
  ]),
};
