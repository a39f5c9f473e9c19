// Renders contact sheets into build/art. An argument keeps only the pictures
// whose id contains it.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { drawScene, focusOf } from '../../src/ui/art/kit/drawScene.js';
import { HEIGHT, WIDTH } from '../../src/ui/art/kit/geometry.js';
import { POSES } from '../../src/ui/art/kit/people/poses.js';
import {
  PORTRAIT_FORMS,
  PORTRAIT_SIZE,
  drawPortrait,
} from '../../src/ui/art/kit/portrait/drawPortrait.js';
import { portraitSchema, sceneSchema } from '../../src/ui/art/schema.js';
import { BUILD } from '../paths.js';
import { readPortraits, readScenes } from './records.js';
import { svgText } from './svgText.js';

const FOLDER = path.join(BUILD, 'art');
const GAP = 24;
const [SMALL, LARGE] = [44, 170];
const WIDE_HEIGHT = Math.round(WIDTH / 2.3);

/** A cell is {caption, shapes, viewBox, width, height}. */
const writeSheet = (name, cells, columns) => {
  const across = Math.max(...cells.map(cell => cell.width)) + GAP;
  const down = Math.max(...cells.map(cell => cell.height)) + GAP;
  const drawn = cells.map(({ caption, shapes, ...frame }, index) => {
    const x = GAP + (index % columns) * across;
    const y = GAP + Math.floor(index / columns) * down;
    return (
      svgText(shapes, `cell${index}`, { x, y, ...frame }) +
      `<text x="${x}" y="${y - 6}" font-size="13" fill="#fff">${caption}</text>`
    );
  });
  const [width, height] = [
    columns * across + GAP,
    Math.ceil(cells.length / columns) * down + GAP,
  ];
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawn.join(
    '',
  )}</svg>`;
  const file = path.join(FOLDER, `${name}.png`);
  writeFileSync(
    file,
    new Resvg(sheet, { background: '#2b2a7a' }).render().asPng(),
  );
  console.log(file);
};

const writeSheets = (name, cells, columns, rows) => {
  const perSheet = columns * rows;
  for (let start = 0; start < cells.length; start += perSheet) {
    writeSheet(
      `${name}-${start / perSheet + 1}`,
      cells.slice(start, start + perSheet),
      columns,
    );
  }
};

const sceneCell = ([id, record], height) => {
  const shapes = drawScene(sceneSchema.parse(record));
  return {
    caption: `${id} (${shapes.length} paths)`,
    shapes,
    viewBox: `0 ${(HEIGHT - height) * focusOf(record)} ${WIDTH} ${height}`,
    width: WIDTH * 1.25,
    height: height * 1.25,
  };
};

const portraitCell = ([id, record], form, size) => ({
  caption: size > SMALL ? id : '',
  shapes: drawPortrait(portraitSchema.parse(record), form),
  viewBox: `0 0 ${PORTRAIT_SIZE} ${PORTRAIT_SIZE}`,
  width: size,
  height: size,
});

const poseCell = pose => {
  const pieces = [
    { piece: 'man', x: 105, size: 170, pose },
    { piece: 'woman', x: 210, size: 160, pose, colour: '#8b5cf6' },
    { piece: 'child', x: 310, size: 110, pose, wears: 'tunic' },
  ];
  const scene = {
    palette: 'desert',
    layers: [{ land: 'plain', y: 250, pieces }],
  };
  return { ...sceneCell([pose, scene], HEIGHT), width: 300, height: 225 };
};

const [filter = ''] = process.argv.slice(2);
const wanted = records => records.filter(([id]) => id.includes(filter));
const scenes = wanted(readScenes());
const portraits = wanted(readPortraits());
const poses = Object.keys(POSES).filter(pose => pose.includes(filter));

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
writeSheets(
  'scenes',
  scenes.map(scene => sceneCell(scene, HEIGHT)),
  4,
  3,
);
writeSheets(
  'wide',
  scenes.map(scene => sceneCell(scene, WIDE_HEIGHT)),
  4,
  6,
);
writeSheets(
  'portraits',
  portraits.map(hero => portraitCell(hero, 'plain', LARGE)),
  8,
  5,
);
writeSheets(
  'forms',
  portraits.flatMap(hero =>
    PORTRAIT_FORMS.map(form => portraitCell(hero, form, SMALL)),
  ),
  21,
  12,
);
writeSheets('poses', poses.map(poseCell), 5, 4);
