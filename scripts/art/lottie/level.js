import {
  bar,
  moved,
  oval,
  polygon,
  times,
  toward,
} from '../../../src/ui/art/kit/geometry.js';
import { fill, keys, layer, shape, stroke } from './document.js';
import {
  CENTRE,
  CORAL,
  DEEP_GOLD,
  GOLD,
  GREEN,
  ORANGE,
  PALE_GOLD,
  VIOLET,
  pop,
  shockwave,
  sunburst,
  twinkles,
} from './effects.js';

const starPoint = (index, radius) =>
  toward(CENTRE, index * 36, index % 2 ? radius * 0.52 : radius);
const star = radius => polygon(times(10, index => starPoint(index, radius)));

export const level = () => [
  sunburst(40),
  shockwave(40),
  ...[-34, 0, 34].map(x =>
    layer([shape(bar(x, 0, x, x ? 36 : 56, 4, 1), fill(PALE_GOLD))], {
      at: keys({ 0: [0, 90], 34: [0, 30] }),
      opacity: keys({ 0: 0, 12: 80, 38: 0 }),
    }),
  ),
  ...[GOLD, CORAL, PALE_GOLD, GREEN, VIOLET].flatMap((colour, index) => [
    layer([shape(star(11), fill(colour), stroke(colour, 3))], {
      at: keys({ 40: CENTRE, 72: toward(CENTRE, 36 + index * 72, 112) }),
      scale: pop(40),
      turn: keys({ 40: -200, 130: index * 20 }),
    }),
    layer([shape(oval(0, 0, 4.5), fill(colour))], {
      at: keys({ 42: CENTRE, 80: toward(CENTRE, 144 + index * 72, 130) }),
      scale: pop(42),
    }),
  ]),
  layer(
    [
      shape(moved(star(86), { y: 6 }), fill(DEEP_GOLD), stroke(DEEP_GOLD, 16)),
      shape(star(86), fill(GOLD), stroke(GOLD, 16)),
      shape(
        times(5, i =>
          polygon([CENTRE, starPoint(i * 2 - 1, 84), starPoint(i * 2, 84)]),
        ).join(''),
        fill(PALE_GOLD),
      ),
      shape(
        times(5, i =>
          polygon([CENTRE, starPoint(i * 2, 84), starPoint(i * 2 + 1, 84)]),
        ).join(''),
        fill(ORANGE, 55),
      ),
    ],
    {
      at: keys({ 0: [0, 110], 34: [0, -12], 48: CENTRE }),
      scale: keys({ 0: 0, 30: 58, 38: 48, 50: 120, 62: 95, 74: 100 }),
      turn: keys({ 0: -144, 40: 0 }),
    },
  ),
  ...twinkles(70, [
    [-20, 70, 16],
    [124, 96, 11],
    [236, 104, 12],
  ]),
];
