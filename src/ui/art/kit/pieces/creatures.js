import { bar, each, leaf, moved, oval, times } from '../geometry.js';
import { darker, flat, lighter, line } from '../paint.js';
import { floating } from './kinds.js';

const EYE = '#2c1c34';

const BIRD = 'M0 0Q-5 -8 -13 -5Q-5 -4 0 3Q5 -5 13 -7Q4 -9 0 0Z';
const MINNOW = 'M5 0Q0 4 -4 0.6L-7 3L-7 -3L-4 -0.6Q0 -4 5 0Z';

const flock = (d, count, random) =>
  times(count, index =>
    moved(d, {
      x: (index / count) * 100 - 45,
      y: (index % 2 ? -1 : 1) * random() * 16,
      scale: 0.5 + random() * 0.4,
      turn: random() * 24 - 16,
    }),
  );

const dove = ({ pose }) => [
  flat(
    '#d9dcf2',
    'M12 -2C0 -16 4 -36 22 -50Q26 -42 23 -37Q28 -32 24 -26Q28 -20 23 -15Q24 -8 20 -4Z',
  ),
  flat('#ffa24d', 'M39 -8L48 -4L39 -1Z'),
  flat(
    '#ffffff',
    'M40 -4C38 4 34 6 31 12C22 28 0 28 -14 23L-34 38Q-40 35 -38 31Q-46 29 -43 23Q-50 19 -46 14L-16 12Q-8 10 -6 6Q-18 6 -19 -1Q-30 -3 -29 -11Q-39 -15 -37 -23Q-46 -30 -44 -42C-24 -28 4 -34 16 -4C22 -18 38 -18 40 -4Z',
  ),
  flat(
    '#d9dcf2',
    each(leaf, '4 -4 34 -60 2.4, 3 0 26 -76 2.2, -16 18 22 -108 1.8'),
  ),
  flat(EYE, oval(32, -7, 1.6)),
  flat(
    '#58b84a',
    pose === 'olive'
      ? bar(44, -5, 56, 18, 0.8) +
          each(
            leaf,
            '48 2 15 72, 50 7 14 208, 52 10 15 96, 54 14 13 204, 55 17 15 146',
          )
      : '',
  ),
];

const COILS =
  'M-34 44C-6 44 -8 26 -24 22C-44 16 -38 -4 -20 -6C-2 -8 -8 -34 8 -36C22 -38 22 -20 30 -16';

export const CREATURES = {
  dove: floating(dove, ['fly', 'olive']),

  birds: floating(({ count = 5, colour = 'shade' }, { random }) => [
    flat(colour, ...flock(BIRD, count, random)),
  ]),

  shoal: floating(({ count = 12, colour = '#ffd45e' }, { random }) => [
    flat(colour, ...flock(MINNOW, count, random)),
  ]),

  fish: floating(({ colour = '#ff8a4a' }) => [
    flat(
      darker(colour, 0.12),
      'M-22 0L-50 22Q-42 0 -50 -22ZM-14 -16Q-4 -42 20 -22ZM10 20Q2 36 -10 32L-8 16Z',
    ),
    flat(colour, 'M-30 0C-10 -32 34 -34 50 0C34 32 -10 30 -30 0Z'),
    flat(
      '#fff8ea',
      'M12 -24L21 -22Q12 0 21 21L12 23Q3 0 12 -24ZM-12 -17L-5 -20Q-11 0 -5 19L-12 16Q-17 0 -12 -17Z',
    ),
    flat(EYE, oval(33, -5, 3.6)),
  ]),

  whale: floating(({ colour = '#27479e' }) => [
    flat(
      colour,
      'M50 0C50 18 26 23 6 22C-16 21 -32 12 -39 -6Q-50 -6 -54 -17Q-45 -18 -39 -13Q-37 -21 -28 -23Q-27 -13 -33 -8C-24 6 -12 -4 2 -12C22 -23 50 -20 50 0Z',
    ),
    flat(
      '#d6f0fa',
      'M49.6 4C46 19 24 23 6 22Q-8 21 -18 16C0 18 14 12 24 7Q36 10 49.6 4Z',
    ),
    flat(darker(colour), 'M16 9C16 18 8 28 -2 29Q0 18 6 10Z'),
    flat(
      lighter(colour, 0.35),
      each(oval, '14 -11 1.6, 20 -13 1.1, 8 -7 1.1, 16 -6 0.9, 2 -5 0.8'),
    ),
    flat('#ffffff', oval(28, 1, 2.4)),
    flat(EYE, oval(28.5, 1, 1.5)),
  ]),

  spout: floating(() => [
    flat(
      '#ffffff',
      'M-2 50C-4 10 -14 -12 -38 -4C-34 -30 -4 -24 0 10C4 -30 36 -34 40 -8C16 -14 5 10 3 50Z',
      each(oval, '-46 8 3.4, 47 4 3.4, 0 -30 4, -18 -36 2.6, 20 -42 2.6'),
    ),
  ]),

  serpent: floating(({ colour = '#b8d93c' }) => [
    line(colour, 8, COILS),
    line('#ff4d5e', 1.2, 'M42 -9L49 -5L53 -6M49 -5L50 -1'),
    flat(
      colour,
      bar(30, -16, 39, -11, 7, 4),
      'M-34 40L-34 48Q-46 48 -54 38Q-44 42 -34 40Z',
    ),
    flat(
      darker(colour, 0.5),
      each(
        oval,
        '-22 42 2, -12 33 2, -22 23 2, -35 12 2, -31 -1 2, -18 -6 2, -8 -15 2, -2 -29 2, 11 -36 2, 21 -28 2',
      ),
    ),
    flat(EYE, leaf(31, -19, 6, 108, 2.6)),
  ]),
};
