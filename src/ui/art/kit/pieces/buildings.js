import { box, doorway, each, path, polygon, times } from '../geometry.js';
import { darker, flat, lighter, line, shining } from '../paint.js';
import { standing } from './kinds.js';

const STOREY = 14;

const tower = ({ count = 7, colour = '#e39a5c' }) => {
  const storeys = times(count, i => ({
    half: 52 - i * 6.4,
    foot: -i * STOREY,
    top: -(i + 1) * STOREY,
  }));
  const { half: span, top: roof } = storeys[count - 1];
  const wall = ({ half, foot, top }, from) =>
    polygon([
      [from * (half - 1.5), top],
      [half - 1.5, top],
      [half, foot],
      [from * half, foot],
    ]);
  const arches = ({ half, foot }) => {
    const across = Math.floor(half / 4.6);
    return times(across, i =>
      doorway((i - (across - 1) / 2) * 8.2, foot - 2.5, 1.7, 7),
    ).join('');
  };
  const ramp = ({ half, foot, top }, i) => {
    const side = i % 2 ? -1 : 1;
    return path`M${-side * half * 0.7} ${foot}L${side * half * 0.1} ${top}`;
  };
  return [
    line(
      '#5a3428',
      0.7,
      ...[-0.7, 0, 0.7].map(
        at => path`M${at * span} ${roof}L${at * span} ${roof - 10}`,
      ),
      path`M${-span} ${roof - 7}L${span * 0.9} ${roof - 7}M${
        -span * 0.7
      } ${roof}L0 ${roof - 7}`,
      path`M${span * 0.7} ${roof - 4}L${span + 7} ${roof - 13}L${span + 7} ${
        roof - 3
      }`,
    ),
    flat(
      colour,
      ...storeys.map(storey => wall(storey, -1)),
      box(span + 5, roof - 3, 4, 3),
      box(-span + 2, roof - 3.5, 7, 4),
    ),
    flat(darker(colour, 0.26), ...storeys.map(storey => wall(storey, 0.42))),
    flat(darker(colour, 0.62), ...storeys.map(arches), doorway(0, 0, 4, 11)),
    line(
      lighter(colour, 0.5),
      1.7,
      ...storeys.map(
        ({ half, top }) => path`M${1 - half} ${top}L${half - 1} ${top}`,
      ),
      ...storeys.map(ramp),
    ),
  ];
};

const town = ({ colour = '#e8b98a' }) => [
  flat(
    darker(colour, 0.3),
    each(
      box,
      '-96 -52 34 56, -48 -84 26 88, 6 -66 40 70, 62 -100 22 104, 59 -100 28 6',
    ),
  ),
  flat(
    colour,
    each(
      box,
      '-122 -30 40 36, -72 -42 44 48, -20 -50 36 56, 28 -34 44 40, 80 -44 38 50',
    ),
    'M-17 -50C-17 -74 13 -74 13 -50Z',
  ),
  shining(
    flat(
      '#ffd27a',
      each(
        doorway,
        '-102 -8 4 13, -58 -20 3 10, -42 -20 3 10, -2 -4 6 22, 50 -12 4 13, 99 -22 4 12, 73 -74 3 12, -35 -62 3 11',
      ),
    ),
  ),
];

export const BUILDINGS = {
  tower: standing(58, tower),

  town: standing(0, town),

  tent: standing(90, ({ colour = '#c9553f' }) => [
    flat('#f7e4c0', 'M-92 0Q-56 -40 -36 -96Q0 -80 40 -100Q58 -42 94 0Z'),
    flat(
      colour,
      'M-74 0Q-42 -46 -27 -92L-16 -90Q-28 -44 -52 0ZM54 0Q30 -44 20 -92L31 -96Q44 -46 76 0Z',
    ),
    flat('#4a2634', 'M-24 0Q-4 -30 2 -70Q8 -30 28 0Z'),
  ]),

  kiln: standing(56, () => [
    flat(
      '#b8643c',
      'M-52 0C-52 -50 -34 -74 -13 -82L-13 -100L13 -100L13 -82C34 -74 52 -50 52 0Z',
    ),
    line(
      '#7e3e2e',
      2,
      'M-48 -24L-26 -24M26 -24L48 -24M-42 -46L42 -46M-30 -66L30 -66M-16 -46L-16 -66M14 -46L14 -66M-13 -84L13 -84',
    ),
    flat('#43202a', doorway(0, 0, 21, 38)),
    shining(
      flat(
        '#ffb340',
        'M-16 0Q-19 -14 -9 -22L-6 -14Q-6 -26 2 -33Q4 -20 9 -16L12 -22Q20 -10 16 0Z',
      ),
    ),
  ]),
};
