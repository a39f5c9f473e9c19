import { leaf, times, toward } from '../../../src/ui/art/kit/geometry.js';
import { drawnOn, fill, keys, layer, shape, stroke } from './document.js';
import {
  CENTRE,
  DEEP_GOLD,
  GOLD,
  ORANGE,
  WHITE,
  confetti,
  medal,
  pop,
  sunburst,
  twinkles,
} from './effects.js';

const laurel = side =>
  times(7, index => {
    const angle = side * (166 - index * 20);
    const along = angle - side * 90;
    return layer(
      [
        shape(leaf(0, 0, 35, along + side * 36, 14), fill(GOLD)),
        shape(leaf(0, 0, 31, along - side * 20, 11), fill(ORANGE)),
      ],
      { at: toward(CENTRE, angle, 88), scale: pop(14 + index * 5) },
    );
  });

const CHECK = 'M-26 2L-8 20L27 -19';

export const lesson = () => [
  sunburst(48),
  ...confetti(52, 122),
  ...laurel(1),
  ...laurel(-1),
  layer(medal(62), { scale: pop(0) }),
  ...[
    [DEEP_GOLD, 5],
    [WHITE, 0],
  ].map(([colour, y]) =>
    layer([shape(CHECK, drawnOn(34, 54), stroke(colour, 15))], {
      at: [0, y],
      opacity: keys({ 33: 0, 35: 100 }),
    }),
  ),
  ...twinkles(66, [
    [0, 92, 16],
    [-44, 56, 12],
  ]),
];
