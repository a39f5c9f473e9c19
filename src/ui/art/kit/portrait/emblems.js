import { pointsAlong } from '../geometry.js';
import { lightingAt } from '../lighting.js';
import { flat } from '../paint.js';
import { PALETTES } from '../palettes.js';
import { ICONS } from '../pieces/iconPaths.js';
import { PIECES } from '../pieces/index.js';
import { EMBLEM_SHAPES } from './emblemShapes.js';

const GOLD = '#ffc94d';
const CREAM = '#fff3dc';

const AS_IN_SCENES =
  'altar baby basket blooms bowl camel column crown cup fire fish heart jar lamp lampstand lion logs lyre moon palm pitcher plumbLine quill ram ring scroll sheaf sheep shield ship star tablets temple tent throne torch tree watchtower well';

// A glow would be fitted in place of the thing that gives it off.
const piece =
  (name, options = {}) =>
  () =>
    PIECES[name].draw(options).filter(shape => !shape.paint.stops);

const icon = (name, colour) => () => [flat(colour, ICONS[name])];

export const EMBLEMS = {
  ...Object.fromEntries(
    AS_IN_SCENES.split(' ').map(name => [name, piece(name)]),
  ),
  ...EMBLEM_SHAPES,
  dove: piece('dove', { pose: 'olive' }),
  eagle: piece('eagle', { colour: '#e0a050' }),
  whale: piece('whale', { colour: '#6fb8f5' }),
  anchor: icon('anchor', CREAM),
  chain: icon('breaking-chain', '#d8e4ff'),
  cloth: icon('rolled-cloth', '#d98cff'),
  coins: icon('two-coins', GOLD),
  hand: icon('hand', '#f5c8a0'),
  harp: icon('harp', GOLD),
  key: icon('key', GOLD),
  ladder: icon('ladder', GOLD),
  locust: icon('cricket', '#b8e86c'),
  olive: icon('olive', '#8fe07c'),
  raven: icon('raven', '#c4c8f0'),
  sandal: icon('sandal', '#e8b474'),
  saw: icon('hand-saw', CREAM),
  song: icon('musical-notes', GOLD),
  tiedScroll: icon('tied-scroll', CREAM),
};

const daylight = lightingAt(PALETTES.noon, 1);

const middleOf = values => (Math.min(...values) + Math.max(...values)) / 2;

/** The emblem, scaled to fill a circle. */
export const drawEmblem = (name, [x, y], radius) => {
  const shapes = EMBLEMS[name]();
  const points = shapes.flatMap(({ d }) => pointsAlong(d));
  const [cx, cy] = [0, 1].map(axis =>
    middleOf(points.map(point => point[axis])),
  );
  const reach = Math.max(...points.map(([u, v]) => Math.hypot(u - cx, v - cy)));
  const transform = `translate(${x} ${y}) scale(${
    radius / reach
  }) translate(${-cx} ${-cy})`;
  return shapes.map(shape => ({ ...daylight(shape), transform }));
};
