import { bar, leaf, limb, moved, oval, times, toward } from '../geometry.js';
import { darker, flat, shining } from '../paint.js';
import { standing } from '../pieces/kinds.js';
import {
  BEARD,
  EYE,
  FACE,
  HEADCLOTH,
  MARK,
  PARTED_HAIR,
  SHORT_HAIR,
  TRESSES,
} from './heads.js';
import { POSES, STANCES } from './poses.js';
import { PROPS } from './props.js';

const DARK_HAIR = '#38202a';

const TORSO =
  'M-8 1Q-11 -14 -10 -23Q-9 -29 -2 -29.6L3 -29.6Q9 -29 9.6 -22Q10 -12 8 1Z';
const SASH = 'M-8.8 -4L8.8 -4L8.4 1L-8.4 1Z';

const hem = y =>
  times(5, i => leaf(i * 4.8 - 9.6, y, 15, 196 - i * 8, 5)).join('');

export const CLOTHES = {
  robe: { skirt: 'long', sleeves: true, colour: '#d9604a' },
  tunic: { skirt: 'short', colour: '#e8d0a0' },
  skins: { skirt: 'short', colour: '#e8c48c', trim: hem(20) },
  leaves: {
    skirt: 'short',
    colour: '#62b84e',
    trim: hem(-24) + hem(-12) + hem(6),
  },
};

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
  { hairstyle, hair: usualHair, tresses = '', headSize = 1.08, longSkirt },
) => {
  const {
    pose = 'stand',
    wears = 'robe',
    skin = '#c4825a',
    hair = usualHair,
    holds,
    marked,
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

  return [
    flat(skin, legs, bar(...chest, x, y, 2.8)),
    flat(colour, skirts[longSkirt ? 'long' : clothes.skirt], onBack(TORSO)),
    flat(
      darker(colour),
      fold,
      onBack(SASH + (clothes.trim ?? '')),
      ...arms.map(arm => (clothes.sleeves ? arm.sleeve : '')),
    ),
    ...held.map(shape => ({
      ...shape,
      d: moved(shape.d, { x: handX, y: handY }),
    })),
    flat(
      skin,
      onHead(FACE),
      ...arms.map(
        arm => oval(...arm.hand, 2.7) + (clothes.sleeves ? '' : arm.bare),
      ),
    ),
    flat(hair, onHead(hairstyle), headcloth ? '' : hanging(tresses)),
    flat(DARK_HAIR, item.tone ? '' : onHead(EYE)),
    flat(headcloth, headcloth ? onHead(HEADCLOTH) : ''),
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
  child: person({ hairstyle: SHORT_HAIR, hair: DARK_HAIR, headSize: 1.5 }),
};
