import { bar, each, leaf, limb, moved, oval, toward } from '../geometry.js';
import { darker, flat, movedShapes, shining } from '../paint.js';
import { standing } from '../pieces/kinds.js';
import { CLOTHES } from './clothes.js';
import {
  BEARD,
  EYE,
  FACE,
  HEAD_CORD,
  HEADCLOTH,
  HEADDRESSES,
  MARK,
  MOODS,
  PARTED_HAIR,
  SHORT_HAIR,
  TEARS,
  TRESSES,
} from './heads.js';
import { POSES, STANCES } from './poses.js';
import { PROPS } from './props.js';

const DARK_HAIR = '#38202a';

const TORSO =
  'M-8 1Q-11 -14 -10 -23Q-9 -29 -2 -29.6L3 -29.6Q9 -29 9.6 -22Q10 -12 8 1Z';
const SASH = 'M-8.8 -4L8.8 -4L8.4 1L-8.4 1Z';

const WINGS = each(
  leaf,
  '-6 -20 58 -22 13, -6 -20 54 -42 12, -6 -19 46 -63 11, -6 -18 37 -86 10, -6 -17 29 -112 9',
);

const armFrom = (shoulder, [upper, lower]) => {
  const elbow = toward(shoulder, 180 - upper, 15);
  const wrist = toward(elbow, 180 - lower, 12);
  const hand = toward(elbow, 180 - lower, 15.5);
  return {
    hand,
    bare: limb(shoulder, elbow, 3.2, 2.5) + limb(elbow, hand, 2.5, 2),
    sleeve: limb(shoulder, elbow, 4, 3.7) + limb(elbow, wrist, 3.7, 3.4),
  };
};

const drawPerson = (
  item,
  {
    hairstyle,
    hair: usualHair,
    tresses = '',
    headSize = 1.08,
    longSkirt,
    wings = '',
  },
) => {
  const {
    pose = 'stand',
    wears = 'robe',
    skin = '#c4825a',
    hair = usualHair,
    holds,
    marked,
    mood,
    headdress,
  } = item;
  const { stance, lean, nod, near, far } = POSES[pose];
  const { hip, legs, fold, ...skirts } = STANCES[stance];
  const clothes = CLOTHES[wears];
  const { colour = clothes.colour, headcloth } = item;

  const chest = toward(hip, lean, 24.5);
  const arms = [
    armFrom(toward(chest, lean - 90, 6), near),
    armFrom(toward(chest, lean + 90, 6), far),
  ];
  const [x, y] = toward(hip, lean + nod / 8, 31 + 7.4 * headSize);
  const onHead = d => moved(d, { x, y, turn: lean + nod, scale: headSize });
  const hanging = d => moved(d, { x, y, turn: lean, scale: headSize });
  const onBack = d => moved(d, { x: hip[0], y: hip[1], turn: lean });
  const [handX, handY] = arms[1].hand;
  const held = holds ? PROPS[holds]() : [];

  const details =
    (MOODS[mood] ?? EYE) + (headcloth && !tresses ? HEAD_CORD : '');
  const shapesOn = (part, shapes = []) =>
    shapes.map(shape => ({ ...shape, d: part(shape.d) }));

  return [
    shining(flat('#ffe9a8', onBack(wings))),
    flat(skin, legs, bar(...chest, x, y, 2.8)),
    flat(colour, skirts[longSkirt ? 'long' : clothes.skirt], onBack(TORSO)),
    flat(
      darker(colour),
      clothes.ornaments ? '' : fold,
      onBack(SASH + (clothes.trim ?? '')),
      ...arms.map(arm => (clothes.sleeves ? arm.sleeve : '')),
    ),
    ...shapesOn(onBack, clothes.ornaments),
    ...movedShapes(held, { x: handX, y: handY }),
    flat(
      skin,
      onHead(FACE),
      ...arms.map(
        arm => oval(...arm.hand, 2.7) + (clothes.sleeves ? '' : arm.bare),
      ),
    ),
    flat(hair, onHead(hairstyle), headcloth ? '' : hanging(tresses)),
    flat(headcloth, headcloth ? onHead(HEADCLOTH) : ''),
    flat(DARK_HAIR, item.tone ? '' : onHead(details)),
    ...shapesOn(onHead, HEADDRESSES[headdress]),
    shining(flat('#8fe0ff', mood === 'crying' ? onHead(TEARS) : '')),
    shining(flat('#fff3b0', marked ? onHead(MARK) : '')),
  ].filter(shape => shape.d);
};

const person = build =>
  standing(20, item => drawPerson(item, build), Object.keys(POSES));

export const PEOPLE = {
  man: person({ hairstyle: SHORT_HAIR + BEARD, hair: DARK_HAIR }),
  youth: person({ hairstyle: SHORT_HAIR, hair: DARK_HAIR }),
  elder: person({ hairstyle: SHORT_HAIR + BEARD, hair: '#f6f2ee' }),
  woman: person({
    hairstyle: PARTED_HAIR,
    tresses: TRESSES,
    hair: DARK_HAIR,
    longSkirt: true,
  }),
  angel: person({ hairstyle: SHORT_HAIR, hair: '#8a563c', wings: WINGS }),
  child: person({ hairstyle: SHORT_HAIR, hair: DARK_HAIR, headSize: 1.5 }),
};
