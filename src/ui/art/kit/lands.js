import { HEIGHT, WIDTH, bar, oval, path, polygon, times } from './geometry.js';
import { INTERIORS } from './interiors.js';
import { downward, faint, flat, line } from './paint.js';

// A land is ({y, rise, x}, random) => {ground, shapes, haze?}. `ground(x)` is
// the height of its surface: the outline is drawn from it, and pieces stand on it.

const outline = (ground, step = 8) =>
  `M${times(WIDTH / step + 1, i => path`${i * step} ${ground(i * step)}`).join(
    'L',
  )}`;
const closed = edge => `${edge}L${WIDTH} ${HEIGHT}L0 ${HEIGHT}Z`;

const earth = (edge, top) =>
  flat(
    downward(
      top,
      Math.min(top + 95, HEIGHT),
      [0, 'landLit'],
      [0.3, 'land'],
      [1, 'landFoot'],
    ),
    closed(edge),
  );

const rolling = (y, rise, random) => {
  const [long, short] = [random() * 7, random() * 7];
  return x =>
    y + rise * (0.7 * Math.sin(x / 70 + long) + 0.3 * Math.sin(x / 37 + short));
};

const hills = ({ y, rise = 12 }, random) => {
  const ground = rolling(y, rise, random);
  return { ground, shapes: [earth(outline(ground), y - rise)] };
};

const plain = (layer, random) => hills({ rise: 2, ...layer }, random);

const hilltop = ({ y, rise = 50, x: summit = WIDTH / 2 }) => {
  const ground = x => y + rise * (1 - Math.exp(-(((x - summit) / 150) ** 2)));
  return { ground, shapes: [earth(outline(ground), y)] };
};

const mountains = ({ y, rise = 55 }, random) => {
  const peaks = times(5, i => [
    Math.round((i * 92 + random() * 50 - 10) / 8) * 8,
    y - rise * (0.45 + random() * 0.55),
  ]);
  const ground = x =>
    Math.min(
      ...peaks.map(
        ([px, py]) =>
          py + Math.abs(x - px) * 0.72 + 2 * Math.sin((x - px) / 9) ** 2,
      ),
    );
  const faces = peaks.map(([x, top]) =>
    polygon([
      ...times(5, i => [x - 32 + i * 8, ground(x - 32 + i * 8)]),
      [x - 5, top + 15],
      [x + 5, top + 27],
      [x - 10, top + 44],
      [x - 4, top + 70],
      [x - 70, top + 70],
    ]),
  );
  const sunlit = downward(y - rise, y + 8, [0, 'light', 0.55], [1, 'light', 0]);
  const rock = downward(y - rise, y + 40, [0.3, 'land'], [1, 'landFoot']);
  return {
    ground,
    shapes: [flat(rock, closed(outline(ground))), flat(sunlit, ...faces)],
  };
};

const woods = ({ y, rise = 8 }, random) => {
  const ground = rolling(y, rise, random);
  const crowns = times(24, i => {
    const radius = 9 + random() * 10;
    return oval(
      i * 17.5,
      ground(i * 17.5),
      radius,
      radius * (1 + random() * 0.4),
    );
  });
  const mist = downward(y - 25, y + 45, [0, 'leaf'], [1, 'landFoot']);
  return { ground, shapes: [flat(mist, closed(outline(ground)), ...crowns)] };
};

const field = (layer, random) => {
  const { ground, shapes } = plain(layer, random);
  const furrows = times(15, i => {
    const [top, foot] = [32 + i * 24, (i - 7) * 95 + 200];
    return polygon([
      [top, ground(top) + 1],
      [foot + 18, HEIGHT],
      [foot - 18, HEIGHT],
    ]);
  });
  return {
    ground,
    shapes: [...shapes, faint(0.45, flat('landDark', ...furrows))],
  };
};

const water = (edge, top, foot) =>
  flat(downward(top, foot, [0, 'water'], [1, 'waterDeep']), closed(edge));

const lake = ({ y, x: glare = WIDTH / 2 }, random) => {
  const glints = times(30, i => {
    const away = 3 + random() ** 1.5 * 70;
    const x =
      i % 3 ? glare + (random() - 0.5) * (24 + away * 1.4) : random() * WIDTH;
    const half = 3 + random() * (6 + away / 4);
    return bar(x - half, y + away, x + half, y + away, 0.4 + away / 110);
  });
  const ground = () => y;
  return {
    ground,
    haze: 0,
    shapes: [
      water(outline(ground, WIDTH), y, HEIGHT + 30),
      faint(0.6, flat('light', ...glints)),
    ],
  };
};

const waves = ({ y, rise = 10 }, random) => {
  const phase = random() * 7;
  const ground = x => {
    const angle = x / (6 + rise * 0.9) + phase;
    return (
      y +
      rise * 0.6 * Math.sin(angle + 0.55 * Math.sin(angle) + 1) +
      rise * 0.4 * Math.sin(x / 83 + phase)
    );
  };
  const edge = outline(ground, 4);
  return {
    ground,
    haze: 0,
    shapes: [
      water(edge, y - rise, Math.min(y + 130, HEIGHT + 20)),
      line('waterLit', 0.8 + rise / 12, edge),
    ],
  };
};

export const LANDS = {
  hills,
  plain,
  hilltop,
  mountains,
  woods,
  field,
  lake,
  waves,
  ...INTERIORS,
};
