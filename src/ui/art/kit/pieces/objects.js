import { bar, box, each, leaf, moved, oval, times } from '../geometry.js';
import { flat, line, shining } from '../paint.js';
import { floating, standing } from './kinds.js';
import { glowAt } from './lights.js';

const FLAME =
  'M0 0C-34 0 -40 -30 -24 -56Q-22 -44 -14 -40C-20 -66 -6 -84 6 -100C6 -76 22 -70 22 -48Q28 -52 29 -62C44 -34 36 0 0 0Z';

export const fire = (y, scale, x = 0) => [
  shining(flat('#ff7a3c', moved(FLAME, { x, y, scale }))),
  shining(
    flat('#ffe070', moved(FLAME, { x, y, scale: scale * 0.6, flip: true })),
  ),
];

const OFFERINGS = {
  fire: () => [glowAt('#ffd27a', 110, 0.7, [0, -80]), ...fire(-56, 0.62)],
  harvest: () => [
    flat('#e8b84a', ...times(5, i => leaf(-10, -54, 44, i * 17 - 44, 6))),
    flat('#e0603c', each(oval, '14 -64 10 9, 29 -61 6, -26 -61 6')),
    flat('#7a4ab0', each(oval, '-8 -60 4, -1 -60 4, -5 -66 4, -14 -59 4')),
  ],
};

const altar = ({ pose = 'fire' }) => [
  ...OFFERINGS[pose](),
  flat('#5e5068', 'M-42 0L-36 -52L36 -52L42 0Z'),
  flat(
    '#b0a2b0',
    each(
      bar,
      '-38 -9 -24 -9 9, -4 -9 6 -9 9, 26 -9 38 -9 9, -33 -27 -10 -27 8, 8 -27 33 -27 8, -32 -43 -24 -43 7, -8 -43 8 -43 7, 24 -43 32 -43 7',
    ),
  ),
  flat('#d8ccd0', bar(-40, -53, 40, -53, 4)),
];

// The first three are of no real script, for speech that nobody understands.
const SCRIPTS = {
  angles: 'M-28 8L-18 -16L-8 8ZM2 -14L16 -14L2 8L16 8M28 -14L28 8',
  curls:
    'M-28 4C-30 -22 -6 -18 -12 -2C-16 10 2 12 4 -4C6 -22 28 -16 20 -2Q18 8 30 6',
  strokes:
    'M-28 -12L-8 -12M-18 -18L-18 10M-28 2L-8 2M6 -14L28 -14L28 8L6 8ZM17 -4L17 -2',
  shout: 'M-9 -22L-9 2M-9 13L-9 13.5M9 -22L9 2M9 13L9 13.5',
  question: 'M-10 -14C-10 -28 14 -28 12 -13C11 -6 1 -7 1 2M1 13L1 13.5',
};

export const OBJECTS = {
  altar: standing(52, altar, Object.keys(OFFERINGS)),

  fire: standing(0, () => fire(0, 1)),

  flamingSword: floating(() => [
    glowAt('#ffc45e', 80, 0.9),
    shining(
      flat(
        '#ff7a3c',
        'M0 26C-22 22 -20 0 -15 -12L-11 -4C-16 -24 -8 -30 -9 -42L-5 -36Q-5 -50 2 -62C3 -44 14 -40 11 -22L16 -28C20 -8 24 20 0 26Z',
      ),
    ),
    shining(flat('#fffbe6', 'M0 -46L5 -35L4 26L-4 26L-5 -35Z')),
    shining(
      flat(
        '#ffc94d',
        each(bar, '-13 27 13 27 2.6, 0 28 0 42 2.4'),
        oval(0, 45, 4),
      ),
    ),
  ]),

  bricks: standing(80, () => {
    const courses = times(4, row =>
      times(4 - row, i =>
        box(i * 42 + row * 21 - 82, -24 - row * 25, 39, 22),
      ).join(''),
    );
    return [
      flat('#6e342c', ...courses.map(d => moved(d, { x: 3, y: 3 }))),
      flat('#dc6f45', ...courses),
    ];
  }),

  logs: standing(90, () => {
    const ends = [
      [-10, -22],
      [34, -22],
      [78, -22],
      [12, -60],
      [56, -60],
    ];
    return [
      flat(
        '#7a4630',
        ...ends.map(([x, y]) => bar(x - 70, y - 6, x, y, 20, 22)),
      ),
      flat('#f0c48a', ...ends.map(([x, y]) => oval(x, y, 19))),
      line('#b9804c', 3, ...ends.map(([x, y]) => oval(x, y, 9))),
    ];
  }),

  droppedCrook: standing(0, () => [
    line('#4a2a24', 3.4, 'M-50 4L40 -4C56 -6 54 -20 38 -16'),
  ]),

  speech: floating(
    ({ colour = '#ffffff', pose = 'question' }) => [
      shining(flat(colour, bar(-18, -4, 18, -4, 30), 'M-18 20L4 20L-20 46Z')),
      shining(line('#3a2460', 5, SCRIPTS[pose])),
    ],
    Object.keys(SCRIPTS),
  ),
};
