import { each, oval } from '../geometry.js';
import { darker, faint, flat, line, mix } from '../paint.js';

const INK = '#2a1830';
const LIPS = '#8c2f3e';

export const AGES = {
  child: { eye: 2.9, nose: 2.3, face: oval(50, 45, 19, 19) },
  adult: { eye: 2.3, nose: 3.2, face: oval(50, 44, 18.4, 20.5) },
  elder: {
    eye: 2,
    nose: 3.6,
    face: oval(50, 44, 18.4, 21),
    wrinkles:
      'M37.4 43L35 42M37.4 45L35 46M62.6 43L65 42M62.6 45L65 46M44 32.4Q50 31 56 32.4M40.4 47Q42.4 48 44.4 47M55.6 47Q57.6 48 59.6 47',
  },
};

const BROWS = 'M38.6 37.8Q42 35.2 45.6 36.8M54.4 36.8Q58 35.2 61.4 37.8';
const SMILE = 'M44.6 56Q50 57.6 55.4 56C54.4 62.6 45.6 62.6 44.6 56Z';
const TEETH = 'M45.6 56.4Q50 57.6 54.4 56.4Q50 60.4 45.6 56.4Z';
const CLOSED_LIPS = 'M44.4 56Q50 58.2 55.6 56Q50 62.4 44.4 56Z';
const LOWERED = 'M39.4 43Q42.4 46 45.4 43M54.6 43Q57.6 46 60.6 43';

/** `lids` are drawn in place of open eyes. */
export const EXPRESSIONS = {
  smile: { brows: BROWS, mouth: SMILE, teeth: TEETH },
  calm: { brows: BROWS, mouth: CLOSED_LIPS },
  bold: {
    brows: 'M38.4 37Q42 35.6 45.8 37.2M54.2 37.2Q58 35.6 61.6 37',
    mouth: 'M45 57.2Q50 58 55.4 56.4Q51 61.4 45 57.2Z',
  },
  wonder: {
    brows: 'M38.6 37.6Q42.6 36.6 45.4 34.6M54.6 34.6Q57.4 36.6 61.4 37.6',
    mouth: CLOSED_LIPS,
  },
  laugh: {
    brows: BROWS,
    mouth: SMILE,
    teeth: TEETH,
    lids: 'M39.4 44Q42.4 40 45.4 44M54.6 44Q57.6 40 60.6 44',
  },
  pray: { brows: BROWS, mouth: CLOSED_LIPS, lids: LOWERED },
  sing: { brows: BROWS, mouth: oval(50, 58.4, 3, 3.6), lids: LOWERED },
};

export const drawSkin = ({ skin, age = 'adult' }) => [
  flat(
    darker(skin, 0.14),
    'M43 58L57 58L58 68Q50 77 42 68Z',
    each(oval, '31.5 46 3.4 4.4, 68.5 46 3.4 4.4'),
  ),
  flat(skin, AGES[age].face),
  faint(
    0.2,
    flat('#ff6b6b', each(oval, '38.6 49.6 3.8 2.8, 61.4 49.6 3.8 2.8')),
  ),
  line(darker(skin, 0.22), 0.7, AGES[age].wrinkles ?? ''),
];

export const drawFeatures = ({
  skin,
  hair,
  woman,
  age = 'adult',
  expression = 'smile',
}) => {
  const { eye, nose } = AGES[age];
  const { brows, mouth, teeth = '', lids } = EXPRESSIONS[expression];
  const eyes = make => (lids ? '' : [42.4, 57.6].map(make).join(''));
  const slim = woman || age === 'child';
  return [
    line(hair, slim ? 1.3 : 2.2, brows),
    flat(
      '#fff8f0',
      eyes(x => oval(x, 43, eye + 1, eye + 0.6)),
    ),
    flat(
      INK,
      eyes(x => oval(x, 43, eye, eye + 0.4)),
    ),
    line(
      INK,
      1.3,
      lids ??
        (woman
          ? 'M37.8 40.8L39.4 41.8Q42.4 38.6 45.4 41.6M62.2 40.8L60.6 41.8Q57.6 38.6 54.6 41.6'
          : ''),
    ),
    flat(
      woman ? mix(LIPS, '#e0405c', 0.3) : mix(LIPS, '#c9605c', teeth ? 0 : 0.4),
      mouth,
    ),
    flat(
      '#ffffff',
      eyes(x => oval(x + 0.7, 42, 0.8)),
      teeth,
    ),
    flat(
      darker(skin, 0.18),
      oval(50, 49.4, nose * (woman ? 0.78 : 1), nose * (woman ? 0.56 : 0.82)),
    ),
  ];
};
