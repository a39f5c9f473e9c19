import { moved } from '../geometry.js';
import { darker, flat, line } from '../paint.js';
import { ICONS } from './iconPaths.js';
import { floating, standing } from './kinds.js';

// The icons are stencils: a darker line beneath closes their gaps.
const solid = (d, colour) => [
  line(darker(colour, 0.14), 3.6, d),
  flat(colour, d),
];

const animal = (icon, usual, shadow) =>
  standing(shadow, ({ colour = usual }) => solid(ICONS[icon], colour));

const stencil = (icon, usual) =>
  standing(0, ({ colour = usual }) => [flat(colour, ICONS[icon])]);

const drifter = (icon, usual) =>
  floating(({ colour = usual }) =>
    solid(moved(ICONS[icon], { y: 50 }), colour),
  );

export const ICON_PIECES = {
  deer: animal('deer', '#c9803f', 30),
  fox: animal('fox', '#f0803c', 34),
  rabbit: animal('rabbit', '#f6e8dc', 42),
  flamingo: animal('flamingo', '#ff8fa8', 0),
  swan: animal('swan', '#ffffff', 0),
  jar: animal('amphora', '#cf6f44', 24),
  lyre: stencil('lyre', '#f0b44c'),
  quill: stencil('quill-ink', '#fff3dc'),
  wheat: stencil('wheat', '#f5c451'),
  reeds: stencil('reed', 'leafDark'),
  coral: stencil('coral', '#ff7a8c'),
  seaweed: stencil('algae', '#35c99a'),
  deadTree: stencil('dead-wood', 'shade'),
  dolphin: drifter('dolphin', '#5f8fdc'),
  turtle: drifter('sea-turtle', '#7fdc8c'),
  jellyfish: drifter('jellyfish', '#f5a6e8'),
  hummingbird: drifter('hummingbird', '#22b8b0'),
};
