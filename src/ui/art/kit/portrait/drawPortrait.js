import { each, fan, oval, sparkle } from '../geometry.js';
import {
  darker,
  downward,
  faint,
  flat,
  lighter,
  line,
  mix,
  outward,
} from '../paint.js';
import { EMBLEMS } from './emblems.js';
import { BEARDS, HAIRSTYLES, HEADCLOTH } from './features.js';

export const PORTRAIT_SIZE = 100;

const INK = '#35203a';
const GOLD = downward(
  0,
  100,
  [0, '#fff2b8'],
  [0.45, '#ffc94d'],
  [1, '#e08a1e'],
);

// The foot of the shoulders follows the rim, so nothing needs clipping.
const SHOULDERS =
  'M17 83Q22 70 40 66L60 66Q78 70 83 83C65 101.6 35 101.6 17 83Z';
const STOLE =
  'M29 70L40 66Q41 84 47 96.6Q39 96 33 93.6Q29 82 29 70ZM60 66L71 70Q71 82 67 93.6Q61 96 53 96.6Q59 84 60 66Z';

const backdrop = colour => [
  flat(
    outward([50, 40], 58, [0, lighter(colour, 0.6)], [1, colour]),
    oval(50, 50, 47),
  ),
  faint(0.16, flat('#ffffff', fan(16, 6, 47, 50, 50))),
];

const bust = ({ skin, hair, hairstyle, beard, robe, headcloth }) => [
  headcloth
    ? flat(darker(headcloth, 0.14), HEADCLOTH.back)
    : flat(darker(hair, 0.1), HAIRSTYLES[hairstyle].back),
  flat(robe, SHOULDERS),
  flat(lighter(robe, 0.62), STOLE),
  flat(
    darker(skin, 0.14),
    'M43 58L57 58L58 68Q50 77 42 68Z',
    each(oval, '31.5 46 3.4 4.4, 68.5 46 3.4 4.4'),
  ),
  flat(skin, oval(50, 44, 18.4, 20.5)),
  faint(
    0.35,
    flat('#ff6b6b', each(oval, '38.6 48.6 3.8 2.8, 61.4 48.6 3.8 2.8')),
  ),
  flat(hair, HAIRSTYLES[hairstyle].front, BEARDS[beard] ?? ''),
  line(hair, 2.2, 'M38.6 37.8Q42 35.2 45.6 36.8M54.4 36.8Q58 35.2 61.4 37.8'),
  flat(INK, each(oval, '42.4 43 2.2 2.7, 57.6 43 2.2 2.7')),
  flat('#8c2f3e', 'M44.6 56Q50 57.6 55.4 56C54.4 62.6 45.6 62.6 44.6 56Z'),
  flat(
    '#ffffff',
    each(oval, '43.1 42 0.8, 58.3 42 0.8'),
    'M45.6 56.4Q50 57.6 54.4 56.4Q50 60.4 45.6 56.4Z',
  ),
  flat(darker(skin, 0.16), oval(50, 48.6, 3.3, 2.7)),
  ...(headcloth
    ? [flat(headcloth, HEADCLOTH.front), line(robe, 3, HEADCLOTH.band)]
    : []),
];

const badge = (emblem, rim) => [
  flat(rim, oval(80, 80, 18.5)),
  flat('#33308f', oval(80, 80, 16)),
  ...EMBLEMS[emblem]().map(shape => ({
    ...shape,
    transform: 'translate(80 80) scale(0.24)',
  })),
];

const framed = (portrait, ground, rim, width) => [
  ...backdrop(ground),
  ...bust(portrait),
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
    ...bust(portrait).map(veiled),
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
