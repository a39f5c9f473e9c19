import { bar, box, doorway, each, oval, path, times } from '../geometry.js';
import { darker, flat, lighter, line, shining } from '../paint.js';
import { standing } from './kinds.js';

const GOLD = '#ffc94d';
const INSIDE = '#4a2634';

const battlements = (x, y, count) =>
  times(count, i => box(x + i * 12, y - 7, 7, 8)).join('');

const WALLS = {
  whole: {
    curtain:
      box(-170, -56, 340, 62) +
      each(battlements, '-170 -56 9, 67 -56 9, -21 -74 4') +
      box(-26, -74, 52, 24),
    towers:
      each(box, '-56 -92 31 98, 25 -92 31 98, -186 -72 31 78, 155 -72 31 78') +
      each(battlements, '-56 -92 3, 25 -92 3, -186 -72 3, 155 -72 3'),
    slits: each(
      doorway,
      '-40.5 -64 3 14, 40.5 -64 3 14, -170 -46 3 13, 170 -46 3 13',
    ),
  },
  broken: {
    curtain:
      'M-170 6L-170 -44L-146 -44L-146 -32L-124 -32L-124 -12L-96 -12L-96 -26L-76 -26L-76 -48L-26 -56L-26 -68L8 -68L8 -56L70 -50L70 -34L92 -34L92 -14L126 -14L126 -28L150 -28L150 -40L170 -40L170 6Z',
    towers:
      'M-56 6L-56 -92L-44 -92L-44 -82L-34 -82L-34 -72L-25 -72L-25 6ZM25 6L25 -62L38 -62L38 -70L56 -70L56 6Z' +
      each(
        box,
        '-118 -2 18 10, -96 2 14 8, 98 -2 20 10, 104 -10 12 8, 66 3 13 8',
      ),
    slits: each(doorway, '-42 -54 3 14, 41 -38 3 14'),
  },
};

const CAPITALS = {
  greek: colour => [
    flat(
      lighter(colour, 0.4),
      each(box, '-11 -100 22 4, -10 -4 20 5'),
      each(oval, '-8 -93.6 3.4, 8 -93.6 3.4'),
      box(-8, -96, 16, 4),
    ),
  ],
  lotus: () => [
    flat(
      '#1f9fa0',
      'M-13 -100L13 -100Q12 -90 6 -84L-6 -84Q-12 -90 -13 -100Z',
      box(-7.4, -14, 14.8, 4),
    ),
    flat('#d9503c', each(box, '-6.6 -83 13.2 3, -6.6 -77 13.2 2, -9 -3 18 4')),
  ],
};

export const MONUMENTS = {
  pyramid: standing(0, ({ colour = '#f5c878' }) => [
    flat(colour, 'M0 -100L92 4L-92 4Z'),
    flat(darker(colour, 0.3), 'M0 -100L92 4L30 4Z'),
  ]),

  cityWall: standing(
    0,
    ({ pose = 'whole', colour = '#e8b98a' }) => [
      flat(darker(colour, 0.18), WALLS[pose].curtain),
      flat(colour, WALLS[pose].towers),
      flat(
        darker(colour, 0.34),
        each(
          box,
          '-160 -22 16 5, -140 -10 14 5, -76 -18 14 5, 62 -24 15 5, 134 -16 16 5, -50 -34 13 5, -42 -16 13 5, 32 -24 13 5',
        ),
      ),
      flat(INSIDE, doorway(0, 6, 16, 50), WALLS[pose].slits),
    ],
    Object.keys(WALLS),
  ),

  temple: standing(0, ({ colour = '#fff3dc' }) => [
    flat(darker(colour, 0.16), each(box, '-78 -56 156 48, -98 -5 196 9')),
    flat(colour, each(box, '-40 -94 80 86, -88 -11 176 6')),
    flat(
      GOLD,
      each(box, '-44 -97 88 6, -81 -59 41 4, 40 -59 41 4, -16 -68 32 57'),
      ...times(
        8,
        i =>
          path`M${i * 11.4 - 40} -104L${i * 11.4 - 36} -96L${
            i * 11.4 - 44
          } -96Z`,
      ),
    ),
    flat(
      '#c9783c',
      each(box, '-31 -70 7 59, 24 -70 7 59, -34 -14 13 4, 21 -14 13 4'),
      each(oval, '-27.5 -73 6.4, 27.5 -73 6.4'),
    ),
    flat(
      '#6b3470',
      each(
        box,
        '-11 -62 22 51, -70 -46 5 14, -56 -46 5 14, 51 -46 5 14, 65 -46 5 14',
      ),
    ),
  ]),

  tabernacle: standing(0, () => [
    flat('#8c3c40', 'M-30 -92L-20 -100L90 -100L112 0L-30 0Z'),
    flat(GOLD, box(-84, -100, 76, 100)),
    ...['#3456b8', '#8b3cb0', '#d93c4c'].map((colour, i) =>
      flat(colour, box(-78 + i * 22.5, -91, 19, 91)),
    ),
    flat('#fff8ea', each(box, '-176 -36 84 40, 0 -36 176 40')),
    line(
      '#b8783c',
      3,
      ...[-176, -148, -120, -92, 0, 30, 59, 88, 117, 146, 176].map(
        x => path`M${x} -41L${x} 3`,
      ),
    ),
  ]),

  portico: standing(0, ({ colour = '#fff3e4' }) => [
    flat(darker(colour, 0.5), box(-62, -66, 124, 60)),
    flat(
      colour,
      'M0 -100L78 -74L-78 -74Z',
      each(box, '-72 -75 144 11, -76 -11 152 6, -84 -4 168 8'),
      ...times(6, i => box(i * 25 - 67.5, -66, 10, 56)),
    ),
    flat(darker(colour, 0.2), 'M0 -94L50 -78L-50 -78Z', box(-76, -5, 152, 1.6)),
  ]),

  aqueduct: standing(0, ({ colour = '#e8b48a' }) => [
    flat(
      colour,
      ...times(9, i => {
        const x = i * 60 - 270;
        return path`M${x} -88L${x + 61} -88L${x + 61} 10L${x + 51} 10L${
          x + 51
        } -48C${x + 51} -78 ${x + 9} -78 ${x + 9} -48L${x + 9} 10L${x} 10Z`;
      }),
    ),
    flat(
      darker(colour),
      box(-274, -98, 548, 11),
      ...times(10, i => box(i * 60 - 281, -48, 22, 4)),
    ),
  ]),

  column: standing(
    12,
    ({ pose = 'greek', colour = '#fbe8c8' }) => [
      flat(colour, 'M-6 -94L6 -94L7.4 0L-7.4 0Z'),
      flat(
        darker(colour, 0.16),
        each(bar, '3.6 -90 4.6 -4 1.4, -1 -90 -1 -4 0.5'),
      ),
      ...CAPITALS[pose](colour),
    ],
    Object.keys(CAPITALS),
  ),

  watchtower: standing(24, ({ colour = '#d9b08c' }) => [
    flat(
      colour,
      'M-17 -82L17 -82L22 4L-22 4Z',
      box(-21.5, -93, 43, 12),
      battlements(-21.5, -93, 4),
    ),
    flat(darker(colour), 'M7 -81L17 -81L22 4L10 4Z', box(-17, -81, 30, 3)),
    flat(INSIDE, doorway(-3, 4, 6, 22)),
    shining(flat('#ffd27a', doorway(-3, -54, 4, 14))),
  ]),

  granary: standing(44, ({ colour = '#e0a868' }) => [
    flat(colour, 'M-42 2C-46 -60 -26 -100 0 -100C26 -100 46 -60 42 2Z'),
    flat(
      darker(colour),
      'M0 -100C26 -100 46 -60 42 2L22 2C28 -50 20 -88 0 -100Z',
    ),
    flat(INSIDE, each(box, '-13 -74 14 13, -17 -28 22 28')),
    flat('#ffd95e', 'M-30 4Q-6 -34 18 4Z'),
  ]),
};
