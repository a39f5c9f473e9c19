import { bar, each, leaf, moved, oval, times, toward } from '../geometry.js';
import { darker, flat, lighter, line, movedShapes } from '../paint.js';
import { floating, standing } from './kinds.js';

const EYE = '#2c1c34';

const lionHead = (x, y, eyes) => {
  const tufts = times(11, i => oval(...toward([0, 0], i * 32.7, 24), 10));
  return movedShapes(
    [
      flat('#b85a2a', oval(0, 0, 26), ...tufts),
      flat('#f7c064', each(oval, '2 1 19 20, -12 -16 6, 16 -16 6')),
      flat('#fff0d0', each(oval, '-2 11 7 6, 8 11 7 6, 3 15 6 5')),
      flat(EYE, 'M-2 4L8 4L3 10Z', eyes),
    ],
    { x, y },
  );
};

const LION_POSES = {
  stand: () => [
    flat(
      '#cf8f40',
      each(bar, '-26 -36 -22 -5 8 5, 30 -36 34 -5 7 5'),
      leaf(-66, -62, 16, -8, 9),
    ),
    flat(
      '#eeae52',
      each(
        bar,
        '-32 -44 22 -46 16 19, -38 -40 -42 -5 10 5.5, 18 -40 17 -5 8 5.5, -46 -50 -60 -48 2, -60 -48 -66 -62 2',
      ),
    ),
    ...lionHead(34, -66, each(oval, '-5 -3 2.2, 11 -3 2.2')),
  ],
  sleep: () => [
    flat(
      '#eeae52',
      each(bar, '-40 -20 14 -20 20, 10 -6 66 -5 6, -56 -6 -82 -4 2'),
      leaf(-80, -4, 17, -66, 9),
    ),
    flat('#cf8f40', oval(-36, -15, 19, 15), bar(-36, -4, -10, -4, 4.5)),
    ...lionHead(
      30,
      -35,
      'M-10 -4Q-5 0 0 -4Q-5 3 -10 -4ZM6 -4Q11 0 16 -4Q11 3 6 -4Z',
    ),
  ],
};

const sheep = ({ pose }) => {
  const resting = pose === 'sleep';
  const y = resting ? 22 : 0;
  return [
    flat(
      '#4a3648',
      resting
        ? ''
        : each(
            bar,
            '-28 -34 -29 -3 4, -14 -34 -13 -3 4, 14 -34 13 -3 4, 27 -34 29 -3 4',
          ),
    ),
    flat(
      '#fff8ea',
      moved(
        each(
          oval,
          '0 -52 38 24, -32 -58 16, -14 -70 16, 8 -71 16, 27 -60 16, 24 -40 16, 2 -37 16, -22 -39 16, -50 -60 7',
        ),
        { y },
      ),
    ),
    flat(
      '#4a3648',
      moved(bar(42, -74, 54, -60, 13, 8) + leaf(36, -78, 22, -112, 9), { y }),
    ),
    flat(
      '#fff8ea',
      moved(
        each(
          oval,
          resting ? '40 -86 10 7, 48 -70 3.4 1' : '40 -86 10 7, 48 -71 2.2',
        ),
        { y },
      ),
    ),
  ];
};

export const ANIMALS = {
  lion: standing(
    52,
    ({ pose = 'stand' }) => LION_POSES[pose](),
    Object.keys(LION_POSES),
  ),

  sheep: standing(42, sheep, ['stand', 'sleep']),

  ram: standing(42, () => [
    ...sheep({}),
    line('#d99a3c', 8, 'M46 -86C40 -108 12 -102 16 -78C19 -64 36 -66 33 -78'),
  ]),

  eagle: floating(({ colour = '#7a4a36' }) => [
    flat(
      colour,
      'M-4 -6Q-22 -26 -50 -24L-42 -17L-50 -15L-39 -9L-45 -5L-33 -2L-36 3Q-18 2 -6 10Z',
      'M4 -6Q22 -26 50 -24L42 -17L50 -15L39 -9L45 -5L33 -2L36 3Q18 2 6 10Z',
    ),
    flat(darker(colour), oval(0, 3, 8, 14)),
    flat('#ffc94d', 'M5 -17Q14 -16 12 -9L5 -11Z'),
    flat(
      lighter(colour),
      oval(1, -13, 6.5, 7),
      'M-4 14L4 14L10 28Q0 32 -10 28Z',
    ),
    flat(EYE, oval(3.4, -15, 1.1)),
  ]),

  elephant: standing(56, ({ colour = '#9a9cc4' }) => [
    flat(
      darker(colour),
      'M-30 -40L-12 -40L-14 0L-30 0ZM16 -40L33 -40L36 0L20 0Z',
      bar(-54, -62, -62, -36, 1.4, 2.4),
    ),
    flat(
      colour,
      'M-52 0C-52 -20 -58 -36 -57 -56C-55 -90 -10 -92 16 -84C28 -102 60 -96 62 -68C63 -54 64 -44 72 -44C78 -44 80 -52 79 -60L87 -61C91 -44 84 -31 70 -32C58 -33 53 -42 49 -50Q38 -44 24 -42L20 0L2 0L0 -28Q-16 -24 -32 -29L-34 0Z',
    ),
    flat(
      darker(colour, 0.16),
      'M32 -82C36 -66 32 -46 18 -44C2 -46 -4 -70 2 -82C8 -92 28 -92 32 -82Z',
    ),
    flat('#fff8ea', 'M46 -55Q54 -46 66 -50Q56 -38 43 -50Z'),
    flat(EYE, oval(47, -71, 2.4)),
  ]),

  giraffe: standing(24, () => [
    flat('#d9963c', each(bar, '-10 -38 -8 -1 2.8 1.4, 9 -40 13 -1 2.6 1.4')),
    flat(
      '#f7bf56',
      each(
        bar,
        '-12 -42 5 -46 8 9.5, -16 -40 -18 -1 3.6 1.5, 5 -42 4 -1 3.2 1.5, 8 -50 19 -88 6.5 3, 20 -90 30 -86 4.6 2.8, -19 -45 -24 -30 0.7',
      ),
      leaf(18, -91, 9, -62),
    ),
    flat(
      '#a85a2c',
      each(
        oval,
        '-14 -44 2.8, -7 -40 2.5, -5 -48 3, 2 -43 2.7, 5 -51 2.7, 11 -46 2, 11 -58 2.6, 12.5 -66 2.2, 16 -73 2, 17 -80 1.7',
      ),
      each(
        bar,
        '19 -94 18 -99 0.6 1.1, 22 -94 22 -99 0.6 1.1, -24 -31 -25 -26 1.3',
      ),
    ),
    flat(EYE, oval(23, -90.5, 0.9)),
  ]),
};
