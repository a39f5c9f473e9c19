import { each, fan, oval, sparkle } from '../geometry.js';
import {
  downward,
  faint,
  flat,
  lighter,
  line,
  mix,
  outward,
} from '../paint.js';
import { drawSitters } from './bust.js';
import { drawEmblem } from './emblems.js';

export const PORTRAIT_SIZE = 100;

const GOLD = downward(
  0,
  100,
  [0, '#fff2b8'],
  [0.45, '#ffc94d'],
  [1, '#e08a1e'],
);

const backdrop = colour => [
  flat(
    outward([50, 40], 58, [0, lighter(colour, 0.6)], [1, colour]),
    oval(50, 50, 47),
  ),
  faint(0.16, flat('#ffffff', fan(16, 6, 47, 50, 50))),
];

const badge = (emblem, rim) => [
  flat(rim, oval(80, 80, 18.5)),
  flat('#33308f', oval(80, 80, 16)),
  ...drawEmblem(emblem, [80, 80], 15),
];

const framed = (portrait, ground, rim, width) => [
  ...backdrop(ground),
  ...drawSitters(portrait),
  line(rim, width, oval(50, 50, 49.5 - width / 2)),
  ...badge(portrait.emblem, rim),
];

const veiled = shape => ({
  ...shape,
  paint: mix(shape.paint, '#2c2a78', 0.84),
});

const FORMS = {
  plain: portrait => framed(portrait, portrait.ground, '#fff6e4', 3.4),
  gold: portrait => [
    ...framed(portrait, '#f5a623', GOLD, 6),
    flat('#ffffff', each(sparkle, '16 17 11, 86 24 6.5, 10 66 5')),
  ],
  locked: portrait => [
    ...backdrop('#7472c4'),
    ...drawSitters(portrait).map(veiled),
    line('#8f8ecb', 3.4, oval(50, 50, 47.8)),
    flat('#8f8ecb', oval(80, 80, 18.5)),
    flat('#2a2874', oval(80, 80, 16)),
    line('#e4e3ff', 2.6, 'M75 78L75 75C75 68 85 68 85 75L85 78'),
    flat(
      '#e4e3ff',
      'M73 77L87 77Q89 77 89 79L89 87Q89 89 87 89L73 89Q71 89 71 87L71 79Q71 77 73 77Z',
    ),
    flat('#2a2874', oval(80, 83, 1.8, 2.6)),
  ],
};

export const PORTRAIT_FORMS = Object.keys(FORMS);

export const drawPortrait = (portrait, form) => FORMS[form](portrait);
