import {
  arch,
  bar,
  each,
  fan,
  moved,
  oval,
  sparkle,
  times,
  toward,
} from '../geometry.js';
import {
  downward,
  faint,
  flat,
  halo,
  line,
  outward,
  shining,
} from '../paint.js';
import { floating } from './kinds.js';

export const glowAt = (colour, radius, strength, [x, y] = [0, 0]) =>
  shining(flat(halo(colour, radius, strength, [x, y]), oval(x, y, radius)));

export const RAINBOW = [
  '#ff6b7a',
  '#ffa24d',
  '#ffe066',
  '#6fde7b',
  '#4fb8f5',
  '#9b7bf7',
];

export const LIGHTS = {
  glow: floating(({ colour = 'light' }) => [glowAt(colour, 50, 0.95)]),

  sun: floating(() => [
    glowAt('light', 260, 0.85),
    faint(0.25, flat('light', oval(0, 0, 66))),
    flat('light', oval(0, 0, 50)),
  ]),

  moon: floating(() => [
    glowAt('light', 170, 0.35),
    flat(
      'light',
      'M8 -50C-22 -28 -14 34 46 24C20 66 -50 52 -50 -2C-50 -32 -22 -54 8 -50Z',
    ),
  ]),

  star: floating(() =>
    [
      faint(0.12, flat('light', oval(0, 0, 34))),
      flat(
        '#ffffff',
        sparkle(0, 0, 50),
        moved(sparkle(0, 0, 30), { turn: 45 }),
      ),
    ].map(shining),
  ),

  rays: floating(() => [
    flat(
      outward(
        [0, 0],
        50,
        [0, 'light', 0.8],
        [0.4, 'light', 0.25],
        [1, 'light', 0],
      ),
      fan(26, 3.8, 52),
    ),
    glowAt('light', 28, 1),
  ]),

  // Falls from its top, which is its origin.
  beam: floating(() => [
    flat(
      downward(
        0,
        100,
        [0, 'light', 0.6],
        [0.7, 'light', 0.24],
        [1, 'light', 0],
      ),
      'M-4 0L4 0L26 100L-26 100Z',
    ),
    flat(
      downward(0, 100, [0, 'light', 0.75], [1, 'light', 0]),
      'M-1.5 0L1.5 0L9 100L-8 100ZM-3.4 0L-2.4 0L-14 100L-20 100ZM2.4 0L3.2 0L21 100L15 100Z',
    ),
    glowAt('light', 30, 1),
  ]),

  sparkles: floating(({ count = 14, colour = 'light' }, { random }) => [
    shining(
      flat(
        colour,
        ...times(count, index => {
          const [x, y] = toward([0, 0], index * 137.5, 32 + random() * 18);
          return index % 3
            ? oval(x, y, 0.5 + random() * 0.6)
            : sparkle(x, y, 2.5 + random() * 2.5);
        }),
      ),
    ),
  ]),

  rainbow: floating(() =>
    RAINBOW.map((colour, band) =>
      shining(
        line(
          downward(-50, 0, [0.3, colour, 0.95], [1, colour, 0.25]),
          2.1,
          arch(49 - band * 2),
        ),
      ),
    ),
  ),

  world: floating(({ colour = '#6fd67e' }) => [
    glowAt('#7fd4ff', 120, 0.9),
    flat(
      outward(
        [-20, -24],
        86,
        [0, '#8fe4ff'],
        [0.45, '#2a7fe0'],
        [1, '#161c7a'],
      ),
      oval(0, 0, 50),
    ),
    flat(
      downward(-45, 45, [0, colour], [1, colour, 0.45]),
      'M-33 -36Q-18 -49 -4 -44Q4 -38 -6 -32Q-2 -22 -14 -20Q-22 -18 -19 -10Q-4 -10 -2 2Q-2 12 -11 19Q-13 34 -21 36Q-24 20 -30 10Q-35 0 -28 -8Q-46 -18 -33 -36Z',
      'M18 -36Q30 -42 40 -28Q49 -14 48 -2Q40 -8 38 2Q38 20 27 28Q19 22 21 8Q8 4 11 -8Q13 -16 24 -16Q12 -24 18 -36Z',
      each(oval, '8 33 5 3, 7 -25 3 2'),
    ),
    faint(
      0.6,
      flat(
        '#ffffff',
        each(
          bar,
          '-44 0 -26 0 1.8, -36 3 -18 3 1.8, -6 -16 12 -16 1.6, 2 -13 20 -13 1.6, 2 18 20 18 1.8, -6 21 12 21 1.8',
        ),
      ),
    ),
    faint(
      0.35,
      flat('shade', 'M36 -35C64 -6 50 50 0 50Q-20 50 -35 36C8 48 50 8 36 -35Z'),
    ),
  ]),
};
