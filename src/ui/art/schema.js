// For the content build. The app draws records that have passed it.
import { z } from 'zod';
import { LANDS } from './kit/lands.js';
import { PALETTES } from './kit/palettes.js';
import { CLOTHES } from './kit/people/clothes.js';
import { CROWDS } from './kit/people/crowd.js';
import { HEADDRESSES, MOODS } from './kit/people/heads.js';
import { PEOPLE } from './kit/people/person.js';
import { PROPS } from './kit/people/props.js';
import { PIECES } from './kit/pieces/index.js';
import { EMBLEMS } from './kit/portrait/emblems.js';
import { AGES, EXPRESSIONS } from './kit/portrait/faces.js';
import { GARMENTS } from './kit/portrait/garments.js';
import { BEARDS, HAIRSTYLES } from './kit/portrait/hair.js';
import { HEADWEAR } from './kit/portrait/headwear.js';

const keyOf = table => z.enum(Object.keys(table));
const colour = z
  .string()
  .regex(/^#[0-9a-f]{6}$/, 'Expected a colour like #ffc94d');
const position = z.number().min(-200).max(600);
const size = z.number().positive().max(1200);
const distance = z.number().min(0).max(300);
const share = z.number().min(0).max(1);

const anyPiece = {
  colour: colour.optional(),
  tone: z
    .union([z.enum(['shade', 'light', 'land', 'landDark', 'leafDark']), colour])
    .optional(),
  count: z.int().min(1).max(200).optional(),
  seed: z.int().optional(),
};

const placedPiece = {
  x: position,
  size,
  flip: z.boolean().optional(),
  turn: z.number().min(-180).max(180).optional(),
  copies: z.array(z.tuple([position, size, position.optional()])).optional(),
};

// Only what flies, swims or shines has a height of its own.
const BY_PLACE = {
  ground: {
    ...placedPiece,
    down: distance.optional(),
    up: distance.optional(),
  },
  air: { ...placedPiece, y: position },
  spread: z
    .object({ x: position, y: position, to: position, size, down: distance })
    .partial().shape,
};

const person = z
  .object({
    wears: keyOf(CLOTHES),
    holds: keyOf(PROPS),
    skin: colour,
    hair: colour,
    headcloth: colour,
    headdress: keyOf(HEADDRESSES),
    mood: keyOf(MOODS),
    marked: z.boolean(),
  })
  .partial().shape;

const pieceSchema = ([name, { place, poses }]) =>
  z.strictObject({
    piece: z.literal(name),
    ...anyPiece,
    ...BY_PLACE[place],
    ...(poses && { pose: z.enum(poses).optional() }),
    ...((name in PEOPLE || name in CROWDS) && person),
  });

const listOf = pieces =>
  z.array(z.discriminatedUnion('piece', pieces.map(pieceSchema)));

const pieces = Object.entries(PIECES);
const skyPieces = pieces.filter(
  ([, { place, needsGround }]) => place !== 'ground' && !needsGround,
);

const layer = z.strictObject({
  land: keyOf(LANDS),
  y: distance,
  x: position.optional(),
  rise: distance.optional(),
  colour: colour.optional(),
  depth: share.optional(),
  seed: z.int().optional(),
  pieces: listOf(pieces).optional(),
});

export const sceneSchema = z.strictObject({
  palette: keyOf(PALETTES),
  focus: share.optional(),
  sky: listOf(skyPieces).optional(),
  layers: z.array(layer).min(1),
});

const sitter = {
  skin: colour,
  age: keyOf(AGES).optional(),
  woman: z.boolean().optional(),
  expression: keyOf(EXPRESSIONS).optional(),
  hair: colour,
  hairstyle: keyOf(HAIRSTYLES),
  beard: keyOf(BEARDS).optional(),
  headwear: keyOf(HEADWEAR).optional(),
  garment: keyOf(GARMENTS),
  robe: colour,
  trim: colour,
};

export const portraitSchema = z.strictObject({
  ground: colour,
  ...sitter,
  companions: z.array(z.strictObject(sitter)).length(2).optional(),
  emblem: keyOf(EMBLEMS),
});
