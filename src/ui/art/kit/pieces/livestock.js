import { bar, box, each, leaf, oval } from '../geometry.js';
import { darker, flat, lighter, line } from '../paint.js';
import { standing } from './kinds.js';

const DARK = '#38202a';

/** Four legs under a body whose middle is `high` above the ground. */
const beast = (colour, { back, front, high, leg }, ...body) => [
  flat(
    darker(colour),
    bar(back + 10, -high, back + 13, -3, leg * 1.5, leg * 0.8),
    bar(front + 2, -high, front + 8, -3, leg * 1.4, leg * 0.8),
  ),
  flat(
    colour,
    bar(back - 2, -high, back - 6, -high / 2, leg * 2, leg),
    bar(back - 6, -high / 2, back - 5, -3, leg, leg * 0.8),
    bar(front - 4, -high, front - 6, -3, leg * 1.6, leg * 0.8),
    ...body,
  ),
];

const COW_BODIES = {
  fat: () => [bar(-36, -54, 24, -54, 27), ''],
  thin: () => [
    each(bar, '-42 -66 -14 -62 10 7, -14 -62 26 -62 8 14'),
    each(
      bar,
      '-4 -66 -6 -57 1.2, 4 -68 2 -55 1.2, 12 -70 10 -54 1.2, 20 -70 18 -53 1.2',
    ),
  ],
};

const cow = ({ pose = 'fat', colour = '#b8683c' }) => {
  const [body, ribs] = COW_BODIES[pose]();
  return [
    ...beast(
      colour,
      { back: -40, front: 28, high: 56, leg: pose === 'fat' ? 6 : 3.4 },
      body,
      each(
        bar,
        '32 -64 52 -72 13 11, 56 -74 68 -58 13 10, -54 -68 -68 -36 2 2.6',
      ),
      leaf(48, -80, 20, -84),
    ),
    flat(
      '#fff0d8',
      oval(70, -56, 10, 9),
      'M52 -84Q42 -94 50 -104Q50 -94 58 -86ZM60 -86Q70 -92 68 -104Q78 -92 65 -81Z',
    ),
    flat(DARK, each(oval, '61 -74 2.4, 74 -57 1.6')),
    flat(darker(colour, 0.3), ribs),
  ];
};

export const LIVESTOCK = {
  cow: standing(58, cow, Object.keys(COW_BODIES)),

  camel: standing(38, ({ colour = '#c98a48' }) => [
    ...beast(
      colour,
      { back: -24, front: 16, high: 54, leg: 2.8 },
      each(
        bar,
        '-23 -56 12 -56 13, 18 -55 36 -57 9 6, 36 -57 45 -88 6 4.4, 45 -91 58 -88 6 4, -35 -60 -41 -40 1.2 1.8',
      ),
      oval(-6, -66, 18, 16),
      leaf(42, -94, 8, -30),
    ),
    flat('#c23c4c', 'M-20 -77Q-6 -89 8 -77L9 -56L-21 -56Z'),
    flat(
      '#ffd66e',
      box(-21, -60, 30, 3),
      each(oval, '-18 -53 2, -6 -53 2, 6 -53 2'),
    ),
    flat(DARK, oval(49, -92, 1.3)),
  ]),

  donkey: standing(44, ({ colour = '#948aa0' }) => [
    ...beast(
      colour,
      { back: -28, front: 22, high: 44, leg: 4 },
      each(
        bar,
        '-26 -46 16 -46 17, 22 -52 38 -72 12 8, 41 -74 56 -60 10 7, -42 -52 -50 -28 1.6 2.6',
      ),
      each(leaf, '36 -78 26 -20 8, 42 -78 25 10 8'),
    ),
    flat(lighter(colour, 0.7), oval(58, -58, 7.6)),
    flat(DARK, oval(46, -73, 1.9), bar(15, -64, 31, -80, 2.6)),
    flat('#2f8fa8', 'M-20 -64L8 -64L9 -40L-21 -40Z'),
  ]),

  horse: standing(44, ({ colour = '#fff3e0' }) => [
    flat(
      '#4a2a24',
      'M-38 -62Q-40 -40 -56 -24Q-62 -58 -38 -62ZM10 -66Q16 -92 36 -98L34 -80Z',
    ),
    ...beast(
      colour,
      { back: -26, front: 22, high: 50, leg: 3.4 },
      each(
        bar,
        '-25 -53 16 -53 14, 20 -58 35 -86 12 6.5, 38 -88 52 -73 7.5 4.6',
      ),
      leaf(35, -92, 11, 0),
    ),
    line('#c23c4c', 2.4, 'M4 -66L4 -40M4 -56L31 -54M45 -72L51 -80'),
    flat(DARK, oval(42, -87, 1.5)),
  ]),

  goat: standing(38, ({ colour = '#6b4a44' }) => [
    ...beast(
      colour,
      { back: -24, front: 20, high: 44, leg: 3.6 },
      each(bar, '-22 -46 14 -46 16, 20 -52 32 -72 11 8, 35 -75 49 -66 9 5.5'),
      each(leaf, '-34 -54 18 -36, 30 -78 18 -110, 46 -62 14 186'),
    ),
    line('#f0dcb8', 4, 'M35 -84Q30 -102 14 -97'),
    flat('#fff8ea', oval(39, -75, 2)),
  ]),
};
