import { seededRandom } from '../../../rules/random.js';
import {
  bar,
  box,
  fan,
  oval,
  sparkle,
  times,
  toward,
} from '../../../src/ui/art/kit/geometry.js';
import { fill, keys, layer, shape, stroke } from './document.js';

export const GOLD = '#FFC94D';
export const PALE_GOLD = '#FFE9A8';
export const DEEP_GOLD = '#D9861C';
export const GREEN = '#6FDE5B';
export const CORAL = '#FF6B7A';
export const VIOLET = '#8B5CF6';
export const TEAL = '#14A394';
export const ORANGE = '#F59E2C';
export const WHITE = '#FFFFFF';

export const CENTRE = [0, 0];

/** A scale that springs from nothing to full size. */
export const pop = start =>
  keys({ [start]: 0, [start + 14]: 116, [start + 24]: 95, [start + 34]: 100 });

export const sunburst = start =>
  layer(
    [142, 120, 100].map(radius => shape(fan(16, 6, radius), fill(VIOLET, 24))),
    {
      scale: keys({ [start]: 0, [start + 26]: 100 }),
      turn: keys({ [start]: -50, 140: 0 }),
    },
  );

export const shockwave = start =>
  layer([shape(oval(0, 0, 144), stroke(PALE_GOLD, 6))], {
    scale: keys({ [start]: 60, [start + 32]: 100 }),
    opacity: keys({ [start]: 0, [start + 2]: 90, [start + 32]: 0 }),
  });

const SCRAPS = [box(-6, -3.5, 12, 7), oval(0, 0, 4.5), bar(-6, 0, 6, 0, 2.4)];
const PARTY = [CORAL, GREEN, GOLD, VIOLET, ORANGE, TEAL, WHITE];

/** Flies out and settles in a ring, where it stays for the last frame. */
export const confetti = (start, nearest = 108) => {
  const random = seededRandom(`confetti ${start}`);
  return times(22, index => {
    const reach = nearest + random() * (134 - nearest);
    const [x, y] = toward(CENTRE, (index + random() * 0.6) * (360 / 22), reach);
    const from = start + (index % 4) * 2;
    return layer([shape(SCRAPS[index % 3], fill(PARTY[index % 7]))], {
      at: keys({ [from]: CENTRE, [from + 28]: [x, y - 7], 140: [x, y + 5] }),
      scale: keys({ [from]: 0, [from + 12]: 100 }),
      turn: keys({ [from]: 0, 140: 240 + random() * 400 }),
    });
  });
};

/** Spots are [degrees, distance, radius]. */
export const twinkles = (start, spots) =>
  spots.map(([degrees, distance, radius], index) => {
    const from = start + index * 5;
    return layer(
      [shape(sparkle(0, 0, radius), fill(index % 2 ? PALE_GOLD : WHITE))],
      {
        at: toward(CENTRE, degrees, distance),
        scale: keys({
          [from]: 0,
          [from + 12]: 130,
          [from + 28]: 60,
          [from + 44]: 100,
        }),
        turn: keys({ [from]: -90, [from + 44]: 0 }),
      },
    );
  });

export const medal = radius => [
  shape(oval(0, 5, radius), fill(DEEP_GOLD)),
  shape(oval(0, 0, radius), fill(PALE_GOLD)),
  shape(oval(0, 0, radius * 0.86), fill(ORANGE)),
  shape(oval(0, 2, radius * 0.83, radius * 0.82), fill(GOLD)),
];
