import { readPortraits } from '../../../scripts/art/records.js';
import {
  PORTRAIT_FORMS,
  drawPortrait,
} from '../../../src/ui/art/kit/portrait/drawPortrait.js';
import { EMBLEMS } from '../../../src/ui/art/kit/portrait/emblems.js';
import { flawsIn } from './flaws.js';

const PATH_BUDGET = 50;
const TRAITS =
  'ground skin age woman hair hairstyle beard headwear garment robe trim'.split(
    ' ',
  );
const LEAST_DIFFERENCES = 4;

const portraits = readPortraits();

describe.each(portraits)('the portrait of %s', (id, portrait) => {
  test.each(PORTRAIT_FORMS)(
    'draws cleanly as %s within the path budget',
    form => {
      const shapes = drawPortrait(portrait, form);
      expect(flawsIn(shapes)).toEqual([]);
      expect(shapes.length).toBeLessThan(PATH_BUDGET);
    },
  );

  test('keeps its colours hidden while locked', () => {
    const paints = form =>
      drawPortrait(portrait, form).map(shape => shape.paint);
    expect(paints('plain')).toContain(portrait.robe);
    expect(paints('locked')).not.toContain(portrait.robe);
  });

  test('is like no other hero’s', () => {
    const alike = portraits.filter(
      ([, other]) =>
        TRAITS.filter(trait => other[trait] !== portrait[trait]).length <
        LEAST_DIFFERENCES,
    );
    expect(alike.map(([hero]) => hero)).toEqual([id]);
  });
});

test('each emblem belongs to exactly one hero', () => {
  expect(portraits.map(([, { emblem }]) => emblem).sort()).toEqual(
    Object.keys(EMBLEMS).sort(),
  );
});
