import { darker, flat, movedShapes } from '../paint.js';
import { drawFeatures, drawSkin } from './faces.js';
import { GARMENTS } from './garments.js';
import { BEARDS, HAIRSTYLES } from './hair.js';
import { HEADWEAR } from './headwear.js';

// The foot of the shoulders follows the rim, so nothing needs clipping.
const SHOULDERS =
  'M17 83Q22 70 40 66L60 66Q78 70 83 83C65 101.6 35 101.6 17 83Z';
const LEFT_SHOULDERS = 'M6 66Q12 56 24 55Q38 56 46 66L46 96Q16 92 6 66Z';

const CHILD = { scale: 0.92, x: 4, y: 7.6 };

const head = sitter => {
  const { hair, hairstyle, beard, headwear } = sitter;
  const { back, front } = HAIRSTYLES[hairstyle];
  const { behind = [flat(darker(hair, 0.1), back)], over = [] } =
    HEADWEAR[headwear]?.(sitter) ?? {};
  return {
    behind,
    face: [
      ...drawSkin(sitter),
      flat(hair, front, BEARDS[beard] ?? ''),
      ...drawFeatures(sitter),
      ...over,
    ],
  };
};

const bust = sitter => {
  const { behind, face } = head(sitter);
  return [
    ...behind,
    flat(sitter.robe, SHOULDERS),
    ...GARMENTS[sitter.garment](sitter.trim),
    ...face,
  ];
};

const companion = (sitter, onRight) => {
  const { behind, face } = head(sitter);
  const smaller = shapes => movedShapes(shapes, { scale: 0.6, x: -5, y: 15 });
  return movedShapes(
    [...smaller(behind), flat(sitter.robe, LEFT_SHOULDERS), ...smaller(face)],
    { flip: onRight, x: onRight ? 100 : 0 },
  );
};

/** The hero, in front of two `companions` where the hero is a group. */
export const drawSitters = portrait => {
  const { companions, age } = portrait;
  const shapes = companions
    ? [
        ...companions.flatMap(companion),
        ...movedShapes(bust(portrait), { scale: 0.72, x: 14, y: 27 }),
      ]
    : movedShapes(bust(portrait), age === 'child' ? CHILD : {});
  return shapes.filter(shape => shape.d);
};
