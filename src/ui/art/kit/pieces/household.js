import { bar, box, each, oval, path, times } from '../geometry.js';
import { darker, flat, line } from '../paint.js';
import { standing } from './kinds.js';
import { fire } from './objects.js';

const CLAY = '#cf6f44';
const WICKER = '#c98f48';

const FILLINGS = {
  bread: () => [
    flat('#f5c478', each(oval, '-30 -60 28 22, 30 -60 28 22, 0 -76 30 23')),
    line('#b8783c', 4, 'M-12 -88L-16 -74M2 -91L-2 -75M16 -88L12 -74'),
  ],
  fruit: () => [
    flat('#ffb02e', each(oval, '-40 -60 18, 12 -80 19')),
    flat('#e8484c', each(oval, '-16 -72 19, 42 -60 17')),
    flat('#7a4ab0', each(oval, '4 -56 9, 18 -60 9, 12 -68 8, -8 -54 8')),
  ],
};

export const HOUSEHOLD = {
  table: standing(130, ({ colour = '#8a5234' }) => [
    flat(
      darker(colour),
      each(box, '-124 -88 16 90, 108 -88 16 90, -116 -40 232 9'),
    ),
    flat(colour, box(-146, -102, 292, 17)),
  ]),

  bed: standing(0, ({ colour = '#e8c48c' }) => [
    flat(
      '#6b4034',
      each(box, '-250 -56 500 22, -240 -40 22 42, 218 -40 22 42'),
    ),
    flat(colour, bar(-226, -76, 226, -76, 24), oval(-186, -110, 56, 30)),
  ]),

  lamp: standing(60, () => [
    line(CLAY, 7, 'M-44 -34C-76 -50 -76 -10 -42 -16'),
    flat(
      CLAY,
      'M-50 -36Q-10 -52 24 -36L58 -46Q62 -36 50 -28Q30 -6 12 -6L18 0L-34 0L-28 -6Q-50 -12 -50 -36Z',
    ),
    flat('#5a2c24', oval(-12, -37, 16, 4)),
    ...fire(-44, 0.52, 54),
  ]),

  scroll: standing(70, () => [
    flat('#fff3d0', box(-58, -84, 116, 72)),
    flat('#7a4630', each(bar, '-62 -97 -62 -2 4, 62 -97 62 -2 4')),
    flat('#ecd09a', each(box, '-73 -88 22 80, 51 -88 22 80')),
    line(
      '#8a6448',
      2.6,
      ...times(
        5,
        i =>
          path`M-40 ${i * 11 - 70}L-6 ${i * 11 - 70}M${6 + (i % 2) * 9} ${
            i * 11 - 70
          }L40 ${i * 11 - 70}`,
      ),
    ),
  ]),

  basket: standing(
    56,
    ({ pose = 'bread' }) => [
      ...FILLINGS[pose](),
      flat(WICKER, 'M-64 -52L64 -52Q58 -8 40 0L-40 0Q-58 -8 -64 -52Z'),
      line(darker(WICKER), 4, 'M-63 -50L63 -50M-56 -33L56 -33M-49 -16L49 -16'),
    ],
    Object.keys(FILLINGS),
  ),

  bowl: standing(60, () => [
    flat('#c2302c', oval(0, -62, 66, 26)),
    flat(
      '#f0d8b0',
      'M-82 -62L82 -62Q72 -8 30 -6L34 0L-34 0L-30 -6Q-72 -8 -82 -62Z',
    ),
  ]),

  pitcher: standing(30, ({ colour = CLAY }) => [
    line(darker(colour), 6, 'M-14 -86C-52 -92 -50 -60 -30 -54'),
    flat(
      colour,
      'M-20 -100L24 -100Q10 -84 16 -74C52 -56 38 -14 18 0L-18 0C-38 -14 -52 -56 -16 -74Q-12 -86 -20 -100Z',
    ),
    line('#fbe0b0', 4, 'M-32 -48L-16 -40L0 -48L16 -40L32 -48'),
  ]),

  cookpot: standing(50, () => [
    line('#6b4034', 5, 'M-46 0L4 -100M46 0L-4 -100M0 -92L0 -66'),
    ...fire(2, 0.34),
    flat('#4a3648', 'M-27 -60L27 -60C38 -20 -38 -20 -27 -60Z'),
    flat('#e8402c', oval(0, -60, 26, 6)),
  ]),

  sack: standing(40, ({ colour = '#d9b47c' }) => [
    flat('#ffd95e', 'M-28 -80Q0 -116 28 -80Z'),
    flat(
      colour,
      'M-28 -76L28 -76C46 -40 48 0 30 1L-30 1C-48 0 -46 -40 -28 -76Z',
    ),
    flat(
      darker(colour),
      bar(-28, -77, 28, -77, 7),
      'M20 -66Q38 -24 24 -6Q28 -34 20 -66Z',
    ),
  ]),

  baby: standing(0, ({ colour = '#8fd0f5' }) => [
    flat(colour, bar(-56, -30, 44, -54, 28, 44)),
    flat('#d4946a', oval(48, -58, 31)),
    line('#6b4034', 4, 'M32 -62Q38 -56 44 -62M54 -64Q60 -58 66 -64'),
  ]),
};
