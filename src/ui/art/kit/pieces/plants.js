import { bar, each, leaf, moved, oval, times, toward } from '../geometry.js';
import { flat, shining } from '../paint.js';
import { standing } from './kinds.js';

const BARK = '#6b4034';

const TRUNK =
  'M-11 0C-3 -5 -3 -24 -5 -36L-24 -56L-21 -58L-3 -45L-2 -66L3 -66L3 -47L22 -60L24 -57L6 -37C3 -22 4 -5 12 0Z';

const tree = () => [
  flat(
    'leafDark',
    each(
      oval,
      '-32 -58 16 13, -12 -58 16 13, 12 -58 16 13, 33 -58 16 13, 0 -72 34 20',
    ),
  ),
  flat(BARK, TRUNK),
  flat(
    'leaf',
    each(
      oval,
      '-35 -66 14 12, -21 -79 17 15, 2 -84 19 16, 24 -78 16 14, 37 -66 13 11, -14 -66 14 10, 12 -67 16 11',
    ),
  ),
  flat(
    'leafLit',
    each(
      oval,
      '-24 -85 10 7, -2 -92 12 7, -11 -86 8 6, 24 -84 9 6, -39 -70 7 5',
    ),
    each(
      leaf,
      '-22 -68 7 -50, -20 -68 7 30, 8 -74 7 -30, 10 -74 7 50, 34 -66 6 -20, 36 -66 6 60',
    ),
  ),
];

const FROND = 'M0 0C10 -17 34 -17 47 4L38 -1L36 3L29 -4L26 1L20 -5L16 0L11 -4Z';

const fronds = (turns, scale) =>
  turns
    .flatMap(turn =>
      [false, true].map(flip =>
        moved(FROND, { x: 9, y: -76, turn, flip, scale }),
      ),
    )
    .join('');

const sprig = (degrees, length) => {
  const tip = toward([0, 0], degrees, length);
  const pairs = times(6, step => {
    const [x, y] = toward([0, 0], degrees, length * (0.3 + step * 0.13));
    const size = 25 - step * 2;
    return (
      leaf(x, y, size, degrees - 48, 6) + leaf(x, y, size, degrees + 48, 6)
    );
  });
  return bar(0, 0, ...tip, 1) + pairs.join('') + leaf(...tip, 16, degrees);
};

export const PLANTS = {
  tree: standing(34, tree),

  fruitTree: standing(34, ({ colour = '#ff6b5e' }) => [
    ...tree(),
    shining(
      flat(
        colour,
        each(
          (x, y) => oval(x, y, 2.7),
          '-38 -60, -28 -76, -14 -60, -8 -79, 6 -89, 17 -78, 3 -64, 24 -63, 40 -70, 36 -50, -30 -49',
        ),
      ),
    ),
  ]),

  palm: standing(16, () => [
    flat('leafDark', fronds([-8, 48], 0.8)),
    flat(BARK, 'M-5 0Q-4 -44 7 -77L11 -76Q2 -42 4 0Z'),
    flat('leaf', fronds([-42, 16], 0.86)),
  ]),

  cypress: standing(12, () => [
    flat(
      'leafDark',
      'M0 -100C12 -70 20 -14 2 -6L2 0L-2 0L-2 -6C-20 -14 -12 -70 0 -100Z',
    ),
    flat('leaf', 'M0 -100C2 -60 4 -24 -2 -6C-20 -14 -12 -70 0 -100Z'),
  ]),

  bush: standing(0, () => [
    flat(
      'leafDark',
      each(
        oval,
        '-58 -26 30 28, -26 -56 36, 18 -60 38, 58 -30 32, 0 -24 62 28',
      ),
      each(leaf, '-60 -48 34 -44, -34 -84 28 -24, 34 -88 26 24, 66 -52 32 42'),
    ),
    flat(
      'leaf',
      each(
        oval,
        '-48 -20 26 22, -14 -34 30, 26 -28 28, 56 -16 20 18, 0 -12 56 16',
      ),
    ),
    flat(
      'leafLit',
      each(
        leaf,
        '-42 -18 20 -40, -38 -18 20 24, -10 -36 22 -24, -6 -36 20 44, 34 -22 20 -20, 38 -22 20 50, 14 -70 18 20, -34 -66 18 -30',
      ),
    ),
  ]),

  fern: standing(0, () => [
    flat('leafDark', sprig(-38, 72), sprig(4, 86), sprig(44, 68)),
  ]),

  leaves: standing(0, () => [
    flat(
      'leafDark',
      each(leaf, '0 0 78 -62, 0 0 100 -20, 0 0 96 22, 0 0 76 64'),
    ),
    flat('leaf', each(leaf, '0 4 70 -42 17, 0 4 80 2 18, 0 4 66 44 17')),
  ]),

  blooms: standing(0, ({ colour = '#ff7a9c' }) => {
    const heads = [
      [-30, -58],
      [2, -84],
      [32, -52],
    ];
    const petals = head =>
      times(6, i => oval(...toward(head, i * 60, 9), 6.5)).join('');
    return [
      flat(
        'leaf',
        ...heads.map(head => bar(0, 0, ...head, 1.6)),
        each(leaf, '0 0 46 -60, 0 0 44 62, 0 -20 36 -14'),
      ),
      flat(colour, ...heads.map(petals)),
      flat('#ffe27a', ...heads.map(head => oval(...head, 5))),
    ];
  }),
};
