import {
  bar,
  box,
  doorway,
  each,
  leaf,
  oval,
  path,
  times,
  toward,
} from '../geometry.js';
import { darker, flat, line, shining } from '../paint.js';
import { standing } from './kinds.js';
import { fire } from './objects.js';

const GOLD = '#ffc94d';
const OLD_GOLD = '#d9902c';

export const TREASURES = {
  throne: standing(40, ({ colour = '#b02c48' }) => [
    flat(
      GOLD,
      doorway(0, -30, 27, 70),
      each(box, '-34 -36 68 10, -32 -30 8 31, 24 -30 8 31'),
      each(bar, '-33 -52 -33 -34 4, 33 -52 33 -34 4'),
      oval(0, -101, 5),
    ),
    flat(colour, doorway(0, -38, 20, 54), bar(-24, -38, 24, -38, 5)),
    flat(OLD_GOLD, box(-24, -26, 48, 8)),
  ]),

  crown: standing(56, () => [
    flat(
      GOLD,
      'M-62 -76L-32 -48L0 -92L32 -48L62 -76L50 0L-50 0Z',
      each(oval, '-62 -80 8, 0 -94 8, 62 -80 8'),
    ),
    flat(OLD_GOLD, bar(-48, -6, 48, -6, 7)),
    flat('#e03c5c', each(oval, '0 -36 9 12, -32 -28 6, 32 -28 6')),
  ]),

  cup: standing(26, ({ colour = '#e8f0ff' }) => [
    shining(
      flat(
        colour,
        'M-36 -98L36 -98Q36 -50 6 -42L6 -14L26 0L-26 0L-6 -14L-6 -42Q-36 -50 -36 -98Z',
      ),
    ),
    flat(
      darker(colour, 0.34),
      oval(0, -97, 35, 5),
      'M26 -84Q24 -56 2 -48Q18 -62 18 -84Z',
      oval(0, -30, 10, 4),
    ),
  ]),

  ring: standing(0, () => [
    shining(line(GOLD, 15, oval(0, -40, 32))),
    shining(flat('#2fd0c4', oval(0, -80, 24, 16))),
  ]),

  coins: standing(70, () => [
    flat(OLD_GOLD, each(box, '-70 -44 44 44, -22 -90 44 90, 26 -60 44 60')),
    flat(
      GOLD,
      each(oval, '-48 -44 22 8, 0 -90 22 8, 48 -60 22 8'),
      ...[
        [-48, 3],
        [0, 6],
        [48, 4],
      ].flatMap(([x, count]) =>
        times(count, i => box(x - 22, -7 - i * 13, 44, 7)),
      ),
    ),
  ]),

  tablets: standing(56, () => [
    flat('#d8d0dc', each(doorway, '-27 0 26 100, 27 0 26 100')),
    line(
      '#6c5c80',
      4,
      ...times(
        5,
        i =>
          path`M-42 ${i * 14 - 72}L-12 ${i * 14 - 72}M12 ${i * 14 - 72}L42 ${
            i * 14 - 72
          }`,
      ),
    ),
  ]),

  lampstand: standing(24, () => [
    line(
      GOLD,
      4.4,
      'M0 -82L0 -3M-16 -2L16 -2',
      ...[14, 28, 42].map(
        r =>
          path`M${-r} -82C${-r} ${r * 1.5 - 82} ${r} ${r * 1.5 - 82} ${r} -82`,
      ),
    ),
    flat(
      OLD_GOLD,
      ...times(7, i => oval(i * 14 - 42, -82, 5, 2.6)),
      oval(0, -22, 5),
    ),
    shining(
      flat('#fff3b0', ...times(7, i => leaf(i * 14 - 42, -84, 16, 0, 7))),
    ),
  ]),

  torch: standing(0, () => [
    flat('#8a563c', 'M-8 -52L8 -52L3 0L-3 0Z', bar(-10, -51, 10, -51, 4)),
    ...fire(-54, 0.5),
  ]),

  shield: standing(36, ({ colour = '#c23c4c' }) => [
    flat(GOLD, oval(0, -50, 47, 50)),
    flat(colour, oval(0, -50, 40, 43)),
    flat(
      GOLD,
      oval(0, -50, 14),
      ...times(12, i => oval(...toward([0, -50], i * 30, 32), 2.8)),
    ),
  ]),

  plumbLine: standing(0, () => [
    line('#fff3dc', 2.6, 'M0 -96L0 -36'),
    flat('#b8783c', bar(-22, -97, 22, -97, 4)),
    flat(GOLD, 'M-6 -42L6 -42L15 -28L0 0L-15 -28Z'),
  ]),
};
