import { seededRandom } from '../../../../rules/random.js';
import { HEIGHT, WIDTH, box, moved, oval, round } from './geometry.js';
import { LANDS } from './lands.js';
import { lightingAt } from './lighting.js';
import { downward, faint, flat } from './paint.js';
import { PALETTES } from './palettes.js';
import { PIECES } from './pieces/index.js';

const DEFAULT_FOCUS = 0.7;

/** How much of what a wide crop removes comes off the top, from 0 to 1. */
export const focusOf = scene => scene.focus ?? DEFAULT_FOCUS;

const randomFor = (name, seed = 0) => seededRandom(`${seed} ${name}`);

/** Where a piece and each of its copies is drawn. Pieces are 100 units big. */
const spotsOf = (item, ground) => {
  const { x, size, down = 0, up = 0, y, copies = [] } = item;
  // Sunk a little, so that both feet touch a slope.
  const level = at => y ?? ground(at) + size * 0.03 + down - up;
  return [[x, size], ...copies].map(([at, ownSize, lower = 0]) => ({
    x: at,
    y: level(at) + lower,
    scale: ownSize / 100,
  }));
};

const placed = (shapes, [first, ...others], { flip, turn = 0 }) => {
  const side = flip ? -1 : 1;
  const transform =
    `translate(${round(first.x)} ${round(first.y)}) ` +
    `scale(${side * first.scale} ${first.scale}) rotate(${turn})`;
  // Copies join the first one's paths, so a herd costs no more than one animal.
  const offsets = others.map(({ x, y, scale }) => ({
    x: (side * (x - first.x)) / first.scale,
    y: (y - first.y) / first.scale,
    scale: scale / first.scale,
  }));
  return shapes.map(shape => ({
    ...shape,
    d: shape.d + offsets.map(offset => moved(shape.d, offset)).join(''),
    transform,
  }));
};

const drawPiece = (item, ground) => {
  const { draw, place } = PIECES[item.piece];
  const shapes = draw(item, {
    ground,
    random: randomFor(item.piece, item.seed),
  });
  return place === 'spread'
    ? shapes
    : placed(shapes, spotsOf(item, ground), item);
};

const shadowsOf = (items, ground) =>
  items
    .filter(item => PIECES[item.piece].shadow && !item.up && !item.turn)
    .flatMap(item =>
      spotsOf(item, ground).map(({ x, y, scale }) => {
        const reach = PIECES[item.piece].shadow * scale;
        return oval(x, y + scale, reach, Math.min(reach * 0.14, 3.5 * scale));
      }),
    );

const drawPieces = (items, light, ground) =>
  items.flatMap(item =>
    drawPiece(item, ground).map(shape => light(shape, item.tone)),
  );

const drawLayer = (layer, palette, depth) => {
  const { land, seed, y, pieces = [] } = layer;
  const { ground, shapes, haze } = LANDS[land](
    layer,
    randomFor(`${y} ${land}`, seed),
  );
  const light = lightingAt(palette, depth, haze);
  const shadows = faint(0.2, flat('shade', ...shadowsOf(pieces, ground)));
  return [
    ...[...shapes, shadows].map(shape => light(shape)),
    ...drawPieces(pieces, light, ground),
  ];
};

/** A scene record as coloured shapes, from back to front. */
export const drawScene = ({ palette: name, sky = [], layers }) => {
  const palette = PALETTES[name];
  const skyStops = palette.sky.map((colour, index) => [index / 3, colour]);
  const depthOf = (layer, index) => layer.depth ?? (index + 1) / layers.length;
  return [
    flat(downward(0, layers[0].y, ...skyStops), box(0, 0, WIDTH, HEIGHT)),
    ...drawPieces(sky, lightingAt(palette, 1)),
    ...layers.flatMap((layer, index) =>
      drawLayer(layer, palette, depthOf(layer, index)),
    ),
  ].filter(shape => shape.d);
};
