import {
  bar,
  leaf,
  moved,
  oval,
  polygon,
  times,
  toward,
} from '../../../src/ui/art/kit/geometry.js';
import {
  animation,
  drawnOn,
  fill,
  keys,
  layer,
  shape,
  stroke,
} from './document.js';
import {
  CORAL,
  DEEP_GOLD,
  GOLD,
  GREEN,
  ORANGE,
  PALE_GOLD,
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

const CENTRE = [0, 0];

const QUARTER = 'M3 -3L3 -90C50 -88 88 -50 90 -3Z';
const BOLT = 'M12 -46L-28 8L-4 8L-12 46L28 -10L4 -10Z';

const set = () => [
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

const starPoint = (index, radius) =>
  toward(CENTRE, index * 36, index % 2 ? radius * 0.52 : radius);
const star = radius => polygon(times(10, index => starPoint(index, radius)));

const level = () => [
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

// The app lays a portrait of 170 points over the centre.
const RING = 92;

const heroRays = (offset, reach, half) =>
  times(12, index => {
    const angle = index * 30 + offset;
    return polygon([
      toward(CENTRE, angle - half, RING + 7),
      toward(CENTRE, angle, reach),
      toward(CENTRE, angle + half, RING + 7),
    ]);
  }).join('');

const hero = () => [
  ...[
    [101, 28],
    [113, 52],
  ].map(([radius, width]) =>
    layer([shape(oval(0, 0, radius), stroke(GOLD, width))], {
      opacity: keys({ 10: 0, 50: 10 }),
    }),
  ),
  layer([shape(heroRays(15, 124, 5), fill(ORANGE))], {
    opacity: keys({ 22: 0, 40: 100 }),
    scale: keys({ 22: 88, 48: 106, 66: 100 }),
    turn: keys({ 12: -60, 140: 0 }),
  }),
  layer([shape(heroRays(0, 140, 6), fill(GOLD))], {
    opacity: keys({ 12: 0, 28: 100 }),
    scale: keys({ 12: 88, 38: 106, 56: 100 }),
    turn: keys({ 12: -60, 140: 0 }),
  }),
  layer([shape(oval(0, 0, RING), drawnOn(0, 34), stroke(PALE_GOLD, 5))], {
    turn: 90,
  }),
  ...twinkles(44, [
    [-45, 142, 17],
    [135, 146, 15],
    [45, 148, 12],
    [225, 144, 12],
    [75, 136, 8],
    [255, 136, 8],
    [-15, 136, 8],
    [165, 136, 8],
  ]),
];

const FLAME =
  'M0 0C-52 0 -80 -36 -72 -80C-69 -98 -60 -112 -50 -122C-50 -108 -44 -100 -36 -96C-40 -140 -18 -172 14 -196C10 -164 30 -148 46 -128C50 -134 52 -140 52 -148C70 -128 78 -100 75 -72C72 -30 46 0 0 0Z';
const CORE =
  'M0 0C-26 0 -38 -20 -34 -40C-30 -60 -8 -68 2 -92C10 -70 34 -60 35 -36C36 -16 22 0 0 0Z';

const tongue = (d, colour, start, sway) =>
  layer([shape(d, fill(colour))], {
    at: [0, 100],
    scale: keys({
      [start]: [0, 0],
      [start + 16]: [48, 40],
      [start + 36]: [94, 114],
      [start + 54]: [104, 95],
      [start + 74]: [97, 105],
      [start + 94]: [102, 98],
      140: [100, 100],
    }),
    turn: keys({
      [start]: 0,
      44: sway,
      66: -sway,
      90: sway / 2,
      114: -sway / 2,
      140: 0,
    }),
  });

const EMBERS = [
  [-96, -20],
  [98, -46],
  [-70, -84],
  [66, -108],
  [-112, 34],
  [112, 16],
  [-30, -122],
  [92, -88],
  [-100, -62],
];

const streak = () => [
  sunburst(26),
  shockwave(30),
  ...EMBERS.map(([x, y], index) => {
    const from = 26 + index * 6;
    return layer(
      [
        shape(
          moved(CORE, { scale: 0.12 + (index % 3) * 0.05 }),
          fill([GOLD, ORANGE, CORAL][index % 3]),
        ),
      ],
      {
        at: keys({ [from]: [x / 3, 60], [from + 64]: [x, y] }),
        scale: pop(from),
        turn: x / 6,
      },
    );
  }),
  tongue(FLAME, CORAL, 0, 4),
  tongue(moved(FLAME, { scale: 0.8, y: -3 }), ORANGE, 4, -4),
  tongue(moved(CORE, { scale: 1.2, y: -6 }), GOLD, 8, 6),
  tongue(moved(CORE, { scale: 0.66, y: -9 }), '#FFF8DC', 12, -7),
  ...twinkles(80, [
    [44, 84, 12],
    [240, 116, 10],
  ]),
];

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

const lesson = () => [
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

/** Each celebration's Lottie document, by name. */
export const celebrations = () =>
  Object.entries({ set, level, hero, streak, lesson }).map(([name, layers]) => [
    name,
    animation(name, layers()),
  ]);
