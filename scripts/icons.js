// Renders the committed icons from src/assets/icon.svg: node scripts/icons.js
import fs from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { ROOT } from './paths.js';

const drawing = fs.readFileSync(path.join(ROOT, 'src/assets/icon.svg'), 'utf8');

const GROUND = '<use href="#ground"/>';
const LAMP = '<use href="#lamp"/>';
const SQUARE = GROUND + LAMP;
const ROUNDED = `<g clip-path="url(#corners)">${SQUARE}</g>`;
// A launcher may crop an adaptive icon to a circle 66/108 of its width.
const INSET_LAMP = `<g transform="translate(19 19) scale(.62)">${LAMP}</g>`;

const render = (layers, width) =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      <defs>
        ${drawing}
        <clipPath id="corners"><rect width="100" height="100" rx="22"/></clipPath>
      </defs>
      ${layers}
    </svg>`,
    { fitTo: { mode: 'width', value: width } },
  )
    .render()
    .asPng();

// The App Store refuses an icon that has an alpha channel, even an opaque one.
const withoutAlpha = png =>
  PNG.sync.write(PNG.sync.read(png), { colorType: 2 });

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const androidIcons = ([density, scale]) => {
  const name = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
  return [
    [`${name}.png`, render(ROUNDED, 48 * scale)],
    [`${name}_background.png`, render(GROUND, 108 * scale)],
    [`${name}_foreground.png`, render(INSET_LAMP, 108 * scale)],
  ];
};

const IOS = 'ios/Lampstep/Images.xcassets';

const icons = [
  ...Object.entries(DENSITIES).flatMap(androidIcons),
  [`${IOS}/AppIcon.appiconset/icon.png`, withoutAlpha(render(SQUARE, 1024))],
  [`${IOS}/LaunchLamp.imageset/lamp.png`, render(LAMP, 480)],
  ['public/favicon.png', render(ROUNDED, 64)],
  ['public/apple-touch-icon.png', render(SQUARE, 180)],
];

for (const [file, png] of icons) {
  fs.writeFileSync(path.join(ROOT, file), png);
}
