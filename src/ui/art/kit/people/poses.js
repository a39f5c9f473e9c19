import { each, bar } from '../geometry.js';

/** Where the hip is, the bare legs, and the skirts that fall over them. */
export const STANCES = {
  stand: {
    hip: [0, -52],
    legs: each(
      bar,
      '-4 -30 -5 -2 3.6 2.2, 4 -30 5 -2 3.6 2.2, -5 -1.6 0 -1.4 1.8, 5 -1.6 10 -1.4 1.8',
    ),
    long: 'M-8 -54L8 -54Q11 -30 13 -5Q0 -2 -15 -5Q-12 -32 -8 -54Z',
    short: 'M-8 -54L8 -54Q11 -40 11 -25Q0 -22 -12 -25Q-11 -42 -8 -54Z',
    fold: 'M-3 -50Q-5 -36 -4 -24L-8 -24Q-7 -38 -3 -50Z',
  },
  stride: {
    hip: [0, -51],
    legs: each(
      bar,
      '-4 -30 -16 -4 3.6 2.2, 7 -30 13 -2 3.6 2.2, -16 -4 -11 -1.4 1.8, 13 -1.8 19 -1.8 1.8',
    ),
    long: 'M-8 -53L8 -53Q16 -32 17 -7Q0 -2 -22 -9Q-12 -30 -8 -53Z',
    short: 'M-8 -53L8 -53Q13 -40 14 -25Q0 -21 -14 -25Q-11 -42 -8 -53Z',
    fold: 'M0 -49Q-1 -36 -4 -24L-9 -24Q-4 -36 0 -49Z',
  },
  kneel: {
    hip: [-2, -27],
    legs: each(bar, '2 -4 -22 -3 4 2.4, -22 -3 -28 -1.5 2'),
    long: 'M-10 -29L6 -29Q12 -16 12 -3Q12 0 8 0L-21 0L-20 -8Q-12 -12 -10 -29Z',
    short: 'M-10 -29L6 -29Q12 -16 12 -3Q12 0 8 0L-10 0Q-13 -12 -10 -29Z',
    fold: 'M-3 -25Q-2 -12 1 -3L-6 -3Q-4 -12 -3 -25Z',
  },
  sit: {
    hip: [-8, -11],
    legs: each(bar, '12 -20 24 -2.5 3.8 2.3, 24 -1.8 30 -1.6 1.8'),
    long: 'M-16 -13L0 -16L9 -25Q14 -27 17 -22L25 -6L20 0L-12 0Q-19 -2 -16 -13Z',
    short: 'M-16 -13L0 -16L9 -25Q14 -27 16 -20L8 0L-12 0Q-19 -2 -16 -13Z',
    fold: 'M10 -19L2 -2L-5 -2Z',
  },
};

const pose = (stance, lean, nod, near, far) => ({
  stance,
  lean,
  nod,
  near,
  far,
});

/**
 * Stance, lean of the back, nod of the head, then each arm as the angles of its
 * upper and lower half: 0 hangs down, 90 points ahead and 180 straight up.
 */
export const POSES = {
  stand: pose('stand', 0, 0, [-10, 4], [14, 30]),
  gaze: pose('stand', -3, -20, [-16, -6], [24, 44]),
  praise: pose('stand', -3, -22, [-118, -156], [116, 152]),
  point: pose('stand', -2, -14, [-14, 6], [112, 124]),
  reach: pose('stand', 2, -22, [-22, -8], [132, 146]),
  offer: pose('stand', 3, 0, [-12, 6], [48, 84]),
  shrug: pose('stand', -4, -10, [-36, -112], [38, 114]),
  sulk: pose('stand', 2, 16, [8, 96], [-4, -88]),
  walk: pose('stride', 4, 0, [-26, -6], [28, 76]),
  trudge: pose('stride', 11, 24, [-6, 4], [30, 84]),
  weep: pose('stride', 10, 30, [40, 150], [36, 178]),
  carry: pose('stride', 3, 0, [-138, -196], [138, 196]),
  strike: pose('stride', 8, 4, [-30, 30], [104, 168]),
  dig: pose('stride', 22, 10, [14, 66], [34, 52]),
  kneel: pose('kneel', 10, 12, [16, 64], [50, 80]),
  pray: pose('kneel', 2, -14, [58, 108], [28, 128]),
  wake: pose('kneel', -6, -28, [-34, -52], [112, 140]),
  cower: pose('kneel', 14, 10, [20, 120], [96, 160]),
  sit: pose('sit', -6, -8, [-26, -14], [44, 74]),
  greet: pose('sit', -4, -14, [-26, -14], [96, 116]),
};
