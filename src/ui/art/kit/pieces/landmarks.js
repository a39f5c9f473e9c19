import { bar, box, doorway, each, oval } from '../geometry.js';
import { darker, flat, lighter, line, shining } from '../paint.js';
import { floating, standing } from './kinds.js';

export const LANDMARKS = {
  house: standing(70, ({ colour = '#f0cf9e' }) => [
    flat(darker(colour, 0.2), each(box, '-6 -100 56 104, 44 -58 30 62')),
    flat(colour, each(box, '-68 -68 92 72, -71 -73 98 7, -9 -103 62 6')),
    flat(
      '#6b4034',
      each(
        oval,
        '-58 -58 2.4, -40 -58 2.4, -22 -58 2.4, -4 -58 2.4, 14 -58 2.4',
      ),
      doorway(-36, 4, 14, 48),
    ),
    shining(
      flat('#ffd27a', each(doorway, '-36 4 10.5 43, 4 -24 6 17, 34 -70 5 16')),
    ),
  ]),

  well: standing(52, () => [
    line('#6b4034', 5, 'M-34 -36L-34 -96M34 -36L34 -96M-41 -92L41 -92'),
    line('#f0dcb8', 1.6, 'M0 -92L0 -70'),
    flat('#b8643c', 'M-9 -71L9 -71L7 -55L-7 -55Z'),
    flat('#7c6c80', box(-43, -38, 86, 39)),
    flat(
      '#cdbfc4',
      each(
        bar,
        '-37 -7 -22 -7 7, -5 -7 6 -7 7, 23 -7 37 -7 7, -37 -23 -9 -23 7, 8 -23 37 -23 7',
      ),
      oval(0, -39, 46, 8),
    ),
    flat('#3cb0e0', oval(0, -40, 35, 4.4)),
  ]),

  rock: standing(60, ({ colour = '#a08c98' }) => [
    flat(colour, 'M-66 3L-56 -52L-26 -96L24 -100L56 -62L70 3Z'),
    flat(darker(colour), 'M24 -100L56 -62L70 3L14 3L28 -50Z'),
  ]),

  crag: standing(0, ({ colour = '#c9745a' }) => [
    flat(
      colour,
      'M-74 14L-58 -30L-48 -36L-42 -82L-32 -100L30 -100L40 -76L44 -44L58 -34L76 14Z',
    ),
    flat(
      darker(colour, 0.3),
      'M14 -100L30 -100L40 -76L44 -44L58 -34L76 14L26 14L28 -30L16 -52ZM-30 -60L-24 -24L-34 0Z',
    ),
    line(
      lighter(colour),
      1.4,
      'M-36 -86L4 -86M-22 -70L10 -70M-16 -40L14 -40M-52 -22L-38 -22',
    ),
  ]),

  standingStone: standing(34, ({ colour = '#b8aab8' }) => [
    flat(colour, 'M-32 2L-27 -56L-20 -92L10 -100L26 -80L33 2Z'),
    flat(
      darker(colour),
      'M10 -100L26 -80L33 2L12 2L15 -50Z',
      'M-27 -56L-10 -48L-28 -50Z',
    ),
  ]),

  // These two lie on the ground, 100 units wide.
  pool: floating(() => [
    flat('leaf', oval(0, 0, 54, 13)),
    flat('#4cc8e8', oval(0, 0, 48, 10)),
    line('#e4fcff', 1.1, 'M-28 -2L-8 -2M4 3L28 3M12 -4L24 -4'),
  ]),

  pit: floating(() => [
    flat(
      '#a08c88',
      oval(0, 0, 50, 15),
      each(oval, '-44 4 9 6, -22 12 10 5, 6 13 11 5, 34 9 10 6'),
    ),
    flat('#2c1830', oval(0, -1, 40, 10)),
  ]),
};
