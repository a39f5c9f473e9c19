import { readPortraits, readScenes } from '../../../scripts/art/records.js';
import { portraitSchema, sceneSchema } from '../../../src/ui/art/schema.js';

const onLand = piece => ({
  palette: 'noon',
  layers: [{ land: 'hills', y: 220, pieces: [piece] }],
});
const inSky = piece => ({
  palette: 'noon',
  sky: [piece],
  layers: [{ land: 'hills', y: 220 }],
});
const man = { piece: 'man', x: 100, size: 90 };
const faultsOf = (schema, record) =>
  (schema.safeParse(record).error?.issues ?? []).map(issue =>
    issue.path.join('.'),
  );

test.each(readScenes())('%s is a valid scene', (_, scene) => {
  expect(faultsOf(sceneSchema, scene)).toEqual([]);
});

test.each(readPortraits())('%s is a valid portrait', (_, portrait) => {
  expect(faultsOf(portraitSchema, portrait)).toEqual([]);
});

test.each([
  [
    'an unknown piece',
    onLand({ ...man, piece: 'unicorn' }),
    'layers.0.pieces.0.piece',
  ],
  [
    'another piece’s pose',
    onLand({ ...man, pose: 'afloat' }),
    'layers.0.pieces.0.pose',
  ],
  [
    'a standing piece with a height',
    onLand({ ...man, y: 40 }),
    'layers.0.pieces.0',
  ],
  [
    'a colour that cannot be mixed',
    onLand({ ...man, colour: 'red' }),
    'layers.0.pieces.0.colour',
  ],
  [
    'a flying piece with no height',
    onLand({ ...man, piece: 'dove' }),
    'layers.0.pieces.0.y',
  ],
  ['a standing piece in the sky', inSky(man), 'sky.0.piece'],
  ['a river in the sky', inSky({ piece: 'river' }), 'sky.0.piece'],
  ['an unknown palette', { ...onLand(man), palette: 'neon' }, 'palette'],
  ['no land', { palette: 'noon', layers: [] }, 'layers'],
])('a scene with %s is refused', (_, scene, fault) => {
  expect(faultsOf(sceneSchema, scene)).toEqual([fault]);
});

test('a portrait with an unknown emblem is refused', () => {
  const [[, portrait]] = readPortraits();
  expect(faultsOf(portraitSchema, { ...portrait, emblem: 'unicorn' })).toEqual([
    'emblem',
  ]);
});
