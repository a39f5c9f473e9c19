import {
  arch,
  bar,
  box,
  doorway,
  each,
  leaf,
  oval,
  sparkle,
  times,
  toward,
} from '../geometry.js';
import { flat, line, movedShapes } from '../paint.js';
import { GRAPES } from '../pieces/crops.js';
import { HOUSEHOLD } from '../pieces/household.js';
import { wheel } from '../pieces/transport.js';

const GOLD = '#ffc94d';
const CREAM = '#fff3dc';
const ROBE =
  'M-12 -48L0 -34L12 -48L26 -42L54 0L36 10L20 -16L36 52L-36 52L-20 -16L-36 10L-54 0L-26 -42Z';

/** Emblems that no scene needs. Any size will do, since they are fitted. */
export const EMBLEM_SHAPES = {
  eye: () => [
    flat(CREAM, 'M-50 0Q0 -56 50 0Q0 56 -50 0Z'),
    flat('#2fa8d8', oval(0, 0, 21)),
    flat('#2a1830', oval(0, 0, 10)),
  ],
  stars: () => [
    flat('#ffe27a', each(sparkle, '-12 4 36, 26 -24 20, 26 28 15, -24 -32 10')),
  ],
  coat: () => [
    flat('#f0504c', ROBE),
    flat(GOLD, each(box, '-21 -26 42 12, -31 28 62 12')),
    flat('#2fb8f0', box(-24, 0, 48, 13)),
  ],
  littleRobe: () => [flat(CREAM, ROBE), flat('#4fb8f5', box(-22, -8, 44, 9))],
  cradle: () => [
    ...movedShapes(HOUSEHOLD.baby.draw({}), { scale: 0.5, y: 8 }),
    flat('#d9a05e', 'M-52 -6L52 -6Q48 30 24 30L-24 30Q-48 30 -52 -6Z'),
    line('#62d0e6', 7, 'M-44 34Q-22 22 0 34Q22 46 44 32'),
  ],
  tambourine: () => [
    flat('#d9803c', oval(0, 0, 42)),
    flat(CREAM, oval(0, 0, 31)),
    flat(GOLD, ...times(6, i => oval(...toward([0, 0], i * 60, 42), 10))),
  ],
  grapes: () => [
    flat('#62c85e', each(leaf, '0 -8 11 -64, 0 -8 11 56')),
    flat('#c88cf5', GRAPES),
  ],
  cord: () => [
    flat('#f0c48a', doorway(0, 14, 34, 64), bar(-38, 14, 38, 14, 5)),
    flat('#38203a', doorway(0, 9, 23, 48)),
    line('#ff4d5c', 10, 'M0 -6C-20 16 22 26 0 50'),
  ],
  wheel: () => [line(GOLD, 8, wheel(0, 44))],
  whirlwind: () => [
    line(
      '#d8ecff',
      9,
      'M-40 -30Q0 -18 40 -34M-30 -10Q2 2 32 -12M-16 10Q6 20 24 8M-8 28Q4 34 12 27M-6 44L-2 44',
    ),
  ],
  horn: () => [
    flat('#f0d09a', 'M-50 14C-10 34 14 14 16 -34L50 -22C40 40 -14 52 -50 22Z'),
    flat('#b8783c', bar(18, -33, 48, -23, 6)),
  ],
  river: () => [
    line(
      '#62d0e6',
      10,
      ...[-26, 0, 26].map(
        y => `M-42 ${y}Q-21 ${y - 20} 0 ${y}Q21 ${y + 20} 42 ${y}`,
      ),
    ),
  ],
  gate: () => [
    flat(
      '#f0c48a',
      each(box, '-44 -22 88 60, -44 -38 20 18, -10 -38 20 18, 24 -38 20 18'),
    ),
    flat('#6b4034', doorway(0, 38, 16, 42)),
  ],
  tomb: () => [
    flat('#cdbfc4', 'M-50 30C-50 -56 42 -56 42 30Z'),
    flat('#38203a', doorway(-10, 30, 17, 44)),
    flat(CREAM, oval(28, 10, 21)),
  ],
  lily: () => [
    line('#62c85e', 6, 'M0 0L0 50'),
    flat('#62c85e', each(leaf, '0 46 32 -54, 0 46 32 54')),
    flat('#ffffff', each(leaf, '0 10 60 0 22, 0 10 54 -48 18, 0 10 54 48 18')),
    flat(GOLD, oval(0, -8, 5, 10)),
  ],
  flask: () => [
    flat(
      '#f5d8e8',
      oval(0, 16, 28, 32),
      each(box, '-8 -34 16 24, -16 -36 32 7'),
    ),
    flat(GOLD, oval(0, -44, 9), box(-27, 10, 54, 8)),
  ],
  purse: () => [
    flat('#e0a868', oval(0, 16, 38, 32), 'M-22 -44L22 -44L8 -12L-8 -12Z'),
    flat('#e03c5c', bar(-13, -17, 13, -17, 4.5)),
    flat('#fff0a8', oval(0, 18, 14)),
  ],
  letter: () => [
    flat(CREAM, box(-44, -30, 88, 60)),
    line('#b8905c', 4, 'M-40 -26L0 6L40 -26'),
    flat('#e03c5c', oval(0, 6, 12)),
  ],
  sunrise: () => [
    flat(
      '#ffe27a',
      `${arch(26)}Z`,
      ...times(5, i =>
        bar(
          ...toward([0, 0], i * 40 - 80, 36),
          ...toward([0, 0], i * 40 - 80, 50),
          4,
        ),
      ),
    ),
    flat('#ff9a5c', bar(-44, 9, 44, 9, 4)),
  ],
  crook: () => [line('#e8b474', 9, 'M-14 50L-6 -26C-2 -60 40 -52 30 -18')],
};
