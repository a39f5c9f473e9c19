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
  crouch: {
    hip: [-12, -20],
    legs: each(bar, '0 -4 -26 -3 4 2.4, -26 -3 -32 -1.5 2'),
    long: 'M-25 0C-28 -18 -22 -29 -10 -28.4Q4 -16 5 0Z',
    short: 'M-20 0C-26 -18 -22 -29 -10 -28.4Q4 -16 5 0Z',
    fold: 'M-14 -14L-3 -3L-14 -3Z',
  },
  seat: {
    hip: [-6, -31],
    legs: each(
      bar,
      '-4 -30 14 -29 4, 14 -29 14 -2 3.6 2.2, 14 -1.6 20 -1.4 1.8',
    ),
    long: 'M-14 -35L12 -35Q19 -34 19 -27L20 -6L7 -5L6 -23L-10 -23Q-16 -25 -14 -35Z',
    short: 'M-14 -35L12 -35Q17 -30 12 -23L-10 -23Q-16 -25 -14 -35Z',
    fold: 'M-6 -27L10 -30L9 -24L-6 -24Z',
  },
  lie: {
    hip: [0, -8],
    legs: each(bar, '20 -10 47 -3 3.6 2.2, 47 -3 50 -8 1.8'),
    long: 'M-2 -16L20 -19Q32 -15 43 -9L42 0L-2 0Z',
    short: 'M-2 -16L20 -17L24 0L-2 0Z',
    fold: 'M4 -8L22 -11L22 -6Z',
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
  cradle: pose('stand', -2, 16, [20, 92], [14, 100]),
  give: pose('stand', 5, 4, [48, 88], [52, 96]),
  laugh: pose('stand', -8, -14, [8, 84], [50, 178]),
  vow: pose('stand', 0, -4, [14, 128], [76, 170]),
  shoulder: pose('stride', 2, 0, [-20, -4], [110, 196]),
  run: pose('stride', 17, -12, [-66, -8], [56, 122]),
  lead: pose('stride', 9, -4, [-56, -68], [84, 104]),
  embrace: pose('stride', 9, 10, [62, 100], [84, 104]),
  wrestle: pose('stride', 30, -6, [54, 96], [92, 104]),
  bow: pose('crouch', 80, 10, [40, 74], [62, 92]),
  plead: pose('kneel', 6, -22, [70, 110], [88, 126]),
  mourn: pose('kneel', 20, 26, [46, 150], [24, 170]),
  seated: pose('seat', -2, 0, [10, 76], [30, 88]),
  bless: pose('seat', 8, 4, [72, 92], [86, 100]),
  cross: pose('seat', 0, 8, [34, 72], [-34, -72]),
  sleep: pose('lie', -80, 6, [70, 110], [80, 96]),
};
