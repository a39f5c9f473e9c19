import { moved } from '../../../src/ui/art/kit/geometry.js';
import { fill, keys, layer, shape } from './document.js';
import {
  CORAL,
  GOLD,
  ORANGE,
  pop,
  shockwave,
  sunburst,
  twinkles,
} from './effects.js';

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

export const streak = () => [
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
