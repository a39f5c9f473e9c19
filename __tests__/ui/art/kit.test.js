import { Resvg } from '@resvg/resvg-js';
import { readScenes } from '../../../scripts/art/records.js';
import { svgText } from '../../../scripts/art/svgText.js';
import { drawScene } from '../../../src/ui/art/kit/drawScene.js';
import { HEIGHT, WIDTH } from '../../../src/ui/art/kit/geometry.js';
import { LANDS } from '../../../src/ui/art/kit/lands.js';
import { PALETTES } from '../../../src/ui/art/kit/palettes.js';
import { CLOTHES } from '../../../src/ui/art/kit/people/clothes.js';
import { HEADDRESSES, MOODS } from '../../../src/ui/art/kit/people/heads.js';
import { PROPS } from '../../../src/ui/art/kit/people/props.js';
import { PIECES } from '../../../src/ui/art/kit/pieces/index.js';
import { flawsIn } from './flaws.js';

const PATH_BUDGET = 60;

const sceneWith = (pieces, { palette = 'noon', land = 'hills' } = {}) => ({
  palette,
  layers: [{ land, y: 200, rise: 30, pieces }],
});

const sample = (piece, options) => ({
  piece,
  x: 200,
  size: 80,
  ...(PIECES[piece].place === 'air' && { y: 100 }),
  ...options,
});

/** The rows of one pixel column that the shapes cover. */
const rowsCovered = (shapes, x) => {
  const { pixels } = new Resvg(
    svgText(shapes, 'test', { width: WIDTH, height: HEIGHT }),
    {
      font: { loadSystemFonts: false },
    },
  ).render();
  return Array.from({ length: HEIGHT }, (_, y) => y).filter(
    y => pixels[(y * WIDTH + x) * 4 + 3] > 127,
  );
};

test.each(readScenes())(
  '%s draws cleanly within the path budget',
  (_, scene) => {
    const shapes = drawScene(scene);
    expect(flawsIn(shapes)).toEqual([]);
    expect(shapes.length).toBeLessThan(PATH_BUDGET);
  },
);

test.each(Object.keys(PIECES))('%s draws cleanly in every pose', piece => {
  const bare = drawScene(sceneWith([])).length;
  for (const pose of PIECES[piece].poses ?? [undefined]) {
    const shapes = drawScene(
      sceneWith([sample(piece, { pose, copies: [[90, 40]] })]),
    );
    expect(shapes.length).toBeGreaterThan(bare);
    expect(flawsIn(shapes)).toEqual([]);
  }
});

test('every prop, mood, headdress and kind of clothes draws cleanly', () => {
  const people = [
    ...Object.keys(PROPS).map(holds => sample('man', { holds })),
    ...Object.keys(CLOTHES).map(wears => sample('woman', { wears })),
    ...Object.keys(MOODS).map(mood => sample('child', { mood })),
    ...Object.keys(HEADDRESSES).map(headdress =>
      sample('youth', { headdress }),
    ),
  ];
  expect(flawsIn(drawScene(sceneWith(people)))).toEqual([]);
});

test('every land draws cleanly in every palette', () => {
  const scenes = Object.keys(PALETTES).flatMap(palette =>
    Object.keys(LANDS).map(land =>
      sceneWith([sample('tree')], { palette, land }),
    ),
  );
  expect(flawsIn(scenes.flatMap(drawScene))).toEqual([]);
});

test.each(['hills', 'hilltop', 'mountains', 'plain', 'waves'])(
  'a piece and its copy stand on %s',
  land => {
    const [, ...shapes] = drawScene(
      sceneWith(
        [sample('cypress', { x: 70, flip: true, copies: [[310, 50]] })],
        { land },
      ),
    );
    const [, ...ground] = drawScene(sceneWith([], { land }));
    const trees = shapes.filter(shape => shape.transform);
    for (const x of [70, 310]) {
      const sunk = rowsCovered(trees, x).at(-1) - rowsCovered(ground, x)[0];
      expect(sunk).toBeGreaterThanOrEqual(-1);
      expect(sunk).toBeLessThanOrEqual(4);
    }
  },
);

test('copies add no paths', () => {
  const herd = sample('sheep', {
    copies: [
      [60, 40],
      [300, 50],
    ],
  });
  expect(drawScene(sceneWith([herd]))).toHaveLength(
    drawScene(sceneWith([sample('sheep')])).length,
  );
});

test('scattered pieces fall the same way each time, until the seed changes', () => {
  const stars = seed => drawScene(sceneWith([{ piece: 'stars', seed }]));
  expect(stars(1)).toEqual(stars(1));
  expect(stars(1)).not.toEqual(stars(2));
});

test('a tone turns a person into a silhouette', () => {
  const shapes = drawScene(
    sceneWith([sample('man', { tone: 'shade', holds: 'staff' })]),
  );
  const paints = shapes
    .filter(shape => shape.transform)
    .map(shape => shape.paint);
  expect(new Set(paints)).toEqual(new Set([PALETTES.noon.shade]));
});

test('a longer crowd adds no paths', () => {
  const pathsFor = count =>
    drawScene(sceneWith([sample('crowd', { count })])).length;
  expect(pathsFor(10)).toBe(pathsFor(3));
});

test('no two scenes have the same pieces in nearly the same places', () => {
  const layoutOf = ({ sky = [], layers }) =>
    [...sky, ...layers.flatMap(layer => layer.pieces ?? [])]
      .map(({ piece, x = 0 }) => `${piece} ${Math.round(x / 50)}`)
      .sort()
      .join();
  const layouts = readScenes().map(([id, scene]) => [id, layoutOf(scene)]);
  const repeats = layouts.filter(([, layout], index) =>
    layouts.slice(0, index).some(([, earlier]) => earlier === layout),
  );
  expect(repeats).toEqual([]);
});
