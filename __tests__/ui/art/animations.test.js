import { readFileSync } from 'node:fs';
import path from 'node:path';
import { celebrations } from '../../../scripts/art/lottie/celebrations.js';
import { ROOT } from '../../../scripts/paths.js';

const SHAPE_LAYER = 4;
const PORTABLE_ITEMS = ['gr', 'sh', 'fl', 'st', 'tm', 'tr'];

const objectsIn = value =>
  typeof value === 'object'
    ? [value, ...Object.values(value).flatMap(objectsIn)]
    : [];

describe.each(celebrations())('the %s animation', (name, lottie) => {
  test('is committed as the script writes it', () => {
    const file = path.join(ROOT, 'src/assets/animations', `${name}.json`);
    expect(JSON.stringify(JSON.parse(readFileSync(file, 'utf8')))).toBe(
      JSON.stringify(lottie),
    );
  });

  test('uses only what the phones’ players draw', () => {
    expect(new Set(lottie.layers.map(layer => layer.ty))).toEqual(
      new Set([SHAPE_LAYER]),
    );
    const items = lottie.layers
      .flatMap(layer => objectsIn(layer.shapes))
      .filter(item => item.ty);
    expect(PORTABLE_ITEMS).toEqual(
      expect.arrayContaining(items.map(item => item.ty)),
    );
    expect(objectsIn(lottie).flatMap(Object.values)).not.toContain(NaN);
  });

  test('has come to rest, with every layer present, by its last frame', () => {
    const keyframes = objectsIn(lottie).filter(item => 't' in item);
    expect(Math.max(...keyframes.map(keyframe => keyframe.t))).toBeLessThan(
      lottie.op - 1,
    );
    expect(lottie.layers.every(layer => layer.op > lottie.op)).toBe(true);
  });
});
