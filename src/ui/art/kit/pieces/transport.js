import { bar, box, each, oval, times, toward } from '../geometry.js';
import { flat, line } from '../paint.js';
import { standing } from './kinds.js';

const WOOD = '#7a4630';
const CANVAS = '#fff3dc';

export const wheel = (x, radius) =>
  oval(x, -radius, radius) +
  times(3, i => {
    const ends = [0, 180].map(half =>
      toward([x, -radius], i * 60 + half, radius),
    );
    return bar(...ends.flat(), 0.2);
  }).join('');

export const TRANSPORT = {
  ship: standing(0, ({ colour = '#d9503c' }) => [
    line(
      '#4a2a24',
      1.4,
      'M0 -100L0 -14M0 -98L60 -26M0 -98L-58 -28M-36 -88L38 -88M-50 -20L-62 4',
    ),
    flat(
      CANVAS,
      'M-34 -87L36 -87Q48 -58 36 -32Q2 -40 -30 -32Q-24 -60 -34 -87Z',
    ),
    flat(
      colour,
      'M-20 -87L-8 -87Q2 -60 -5 -36L-17 -35Q-10 -60 -20 -87ZM8 -87L20 -87Q32 -60 22 -35L10 -36Q18 -60 8 -87ZM0 -101L14 -97L0 -93Z',
    ),
    flat(
      WOOD,
      'M-58 -42Q-62 -24 -42 -20L44 -20Q58 -22 68 -32Q62 0 38 3L-40 3Q-74 -10 -58 -42Z',
    ),
    line('#f0b44c', 2, 'M-56 -17Q-48 -14 -40 -14L44 -14L58 -18'),
  ]),

  boat: standing(0, ({ colour = CANVAS }) => [
    line('#4a2a24', 1.8, 'M2 -90L2 -12M-38 -34L30 -100'),
    flat(colour, 'M29 -98Q46 -56 36 -26L-36 -33Z'),
    flat(WOOD, 'M-52 -22Q0 -10 56 -24Q46 2 30 3L-30 3Q-46 0 -52 -22Z'),
    line('#e0a568', 2, 'M-46 -14Q0 -4 49 -15'),
  ]),

  wagon: standing(74, ({ colour = '#2f8fa8' }) => [
    flat(CANVAS, 'M-62 -52C-66 -112 46 -112 42 -52Z'),
    flat(
      colour,
      'M-40 -52Q-42 -78 -34 -94L-24 -97Q-30 -76 -29 -52ZM9 -52Q10 -76 4 -97L14 -94Q22 -78 20 -52Z',
    ),
    flat('#b8783c', box(-68, -54, 116, 28), bar(46, -32, 104, -40, 2.4)),
    line('#4a2a24', 4, each(wheel, '-40 19, 22 19')),
  ]),

  chariot: standing(56, () => [
    line(WOOD, 6, 'M30 -42L120 -66'),
    flat('#ffc94d', 'M-46 -36L-40 -58Q0 -60 12 -100L40 -100Q54 -60 40 -36Z'),
    flat('#1f7f9c', 'M20 -90L34 -90Q42 -66 35 -48L-4 -48Q14 -62 20 -90Z'),
    line('#8c3c30', 6, wheel(-10, 31)),
  ]),
};
