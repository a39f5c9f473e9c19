import { CROWDS } from '../people/crowd.js';
import { PEOPLE } from '../people/person.js';
import { ANIMALS } from './animals.js';
import { ARK } from './ark.js';
import { BUILDINGS } from './buildings.js';
import { CREATURES } from './creatures.js';
import { CROPS } from './crops.js';
import { GROUND_COVER } from './groundCover.js';
import { HOUSEHOLD } from './household.js';
import { ICON_PIECES } from './iconPieces.js';
import { LANDMARKS } from './landmarks.js';
import { LIGHTS } from './lights.js';
import { LIVESTOCK } from './livestock.js';
import { MONUMENTS } from './monuments.js';
import { OBJECTS } from './objects.js';
import { PLANTS } from './plants.js';
import { TRANSPORT } from './transport.js';
import { TREASURES } from './treasures.js';
import { VISIONS } from './visions.js';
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
  ...LIVESTOCK,
  ...CROWDS,
  ...MONUMENTS,
  ...LANDMARKS,
  ...TRANSPORT,
  ...HOUSEHOLD,
  ...TREASURES,
  ...CROPS,
  ...VISIONS,
};
