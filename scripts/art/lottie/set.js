import { moved, toward } from '../../../src/ui/art/kit/geometry.js';
import { fill, keys, layer, shape, stroke } from './document.js';
import {
  CENTRE,
  CORAL,
  DEEP_GOLD,
  GREEN,
  TEAL,
  VIOLET,
  WHITE,
  confetti,
  medal,
  pop,
  shockwave,
  sunburst,
  twinkles,
} from './effects.js';

const QUARTER = 'M3 -3L3 -90C50 -88 88 -50 90 -3Z';
const BOLT = 'M12 -46L-28 8L-4 8L-12 46L28 -10L4 -10Z';

export const set = () => [
  sunburst(50),
  shockwave(50),
  ...confetti(50),
  ...[VIOLET, TEAL, CORAL, GREEN].map((colour, index) => {
    const from = index * 6;
    const away = toward(CENTRE, 45 + index * 90, 62);
    return layer([shape(moved(QUARTER, { turn: index * 90 }), fill(colour))], {
      at: keys({ [from]: away, 36: away, 50: CENTRE }),
      scale: keys({ [from]: 0, [from + 14]: 70, 36: 70, 50: 100 }),
      turn: keys({ [from]: -40, [from + 16]: 0 }),
    });
  }),
  layer(medal(70), { scale: pop(48) }),
  layer(
    [
      shape(moved(BOLT, { y: 5 }), fill(DEEP_GOLD), stroke(DEEP_GOLD, 6)),
      shape(BOLT, fill(WHITE), stroke(WHITE, 6)),
    ],
    { scale: pop(58), turn: keys({ 58: -30, 80: 0 }) },
  ),
  ...twinkles(76, [
    [-42, 66, 17],
    [128, 70, 12],
  ]),
];
