import { PEOPLE } from '../people/person.js';
import { ANIMALS } from './animals.js';
import { ARK } from './ark.js';
import { BUILDINGS } from './buildings.js';
import { CREATURES } from './creatures.js';
import { GROUND_COVER } from './groundCover.js';
import { ICON_PIECES } from './iconPieces.js';
import { LIGHTS } from './lights.js';
import { OBJECTS } from './objects.js';
import { PLANTS } from './plants.js';
import { WEATHER } from './weather.js';

export const PIECES = {
  ...LIGHTS,
  ...WEATHER,
  ...GROUND_COVER,
  ...PLANTS,
  ...ANIMALS,
  ...CREATURES,
  ...ICON_PIECES,
  ...PEOPLE,
  ...BUILDINGS,
  ...ARK,
  ...OBJECTS,
};
