// Copies the few game-icons.net shapes that the kit uses into the app, so that
// the icon package is not bundled.
import { createRequire } from 'node:module';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { moved } from '../../src/ui/art/kit/geometry.js';
import { ROOT } from '../paths.js';
import { writeFormatted } from './writeFormatted.js';

const USED =
  'algae amphora anchor breaking-chain coral cricket dead-wood deer dolphin flamingo fox hand hand-saw harp hummingbird jellyfish key ladder lyre musical-notes olive quill-ink rabbit raven reed rolled-cloth sandal sea-turtle swan tied-scroll two-coins wheat'.split(
    ' ',
  );
const TARGET = path.join(ROOT, 'src/ui/art/kit/pieces/iconPaths.js');

const { icons } = createRequire(import.meta.url)(
  '@iconify-json/game-icons/icons.json',
);

/** The icon as a kit path: absolute, 100 units tall, feet at the origin. */
const kitPath = name => {
  const svg = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">${icons[name].body}</svg>`,
    { font: { loadSystemFonts: false } },
  );
  const { x, y, width, height } = svg.getBBox();
  const [, absolute] = svg.toString().match(/ d="([^"]+)"/);
  const scale = 100 / height;
  return moved(absolute.replace(/ ?([MLQCZ]) ?/g, '$1'), {
    scale,
    x: -(x + width / 2) * scale,
    y: -(y + height) * scale,
  });
};

const source = `// Written by \`npm run art:icons\`. Shapes from game-icons.net, CC BY 3.0.
export const ICONS = ${JSON.stringify(
  Object.fromEntries(USED.map(name => [name, kitPath(name)])),
)};`;
writeFormatted(TARGET, source);
