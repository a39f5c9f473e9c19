import {
  oval,
  polygon,
  times,
  toward,
} from '../../../src/ui/art/kit/geometry.js';
import { drawnOn, fill, keys, layer, shape, stroke } from './document.js';
import { CENTRE, GOLD, ORANGE, PALE_GOLD, twinkles } from './effects.js';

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

export const hero = () => [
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
