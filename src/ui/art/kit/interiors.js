import {
  HEIGHT,
  WIDTH,
  bar,
  box,
  each,
  oval,
  path,
  polygon,
  times,
} from './geometry.js';
import { darker, downward, faint, flat, lighter, line } from './paint.js';

// A wall down to `y` and a floor below it. The opening at `x` is a hole in the
// wall, so the sky and the earlier layers show through. Holes run anticlockwise.

const archHole = (x, half, top, foot) =>
  path`M${x + half} ${foot}L${x + half} ${top + half}C${x + half} ${
    top - half / 3
  } ` +
  path`${x - half} ${top - half / 3} ${x - half} ${top + half}L${
    x - half
  } ${foot}Z`;

const squareHole = (x, half, top, foot) =>
  box(x + half, top, -2 * half, foot - top);

const interior = (y, colour, hole, details) => ({
  ground: () => y,
  haze: 0,
  shapes: [
    flat(
      downward(0, y, [0, darker(colour, 0.42)], [1, colour]),
      box(0, 0, WIDTH, y + 1),
      hole,
    ),
    flat(
      downward(y, HEIGHT, [0, darker(colour, 0.3)], [1, darker(colour, 0.62)]),
      box(0, y, WIDTH, HEIGHT - y),
    ),
    ...details,
  ],
});

const room = ({ y, x = WIDTH / 2, rise: half = 66, colour = '#c98452' }) => {
  const sill = y - 28;
  const window = archHole(x, half, 62, sill);
  return interior(y, colour, window, [
    line(
      lighter(colour, 0.3),
      6,
      window,
      path`M${x - half - 9} ${sill + 2}L${x + half + 9} ${sill + 2}`,
    ),
    flat(
      darker(colour, 0.6),
      box(0, 0, WIDTH, 20),
      ...times(8, i => oval(i * 52 + 18, 24, 8)),
    ),
  ]);
};

const hall = ({ y, x = WIDTH / 2, rise: half = 90, colour = '#e8b064' }) => {
  const opening = squareHole(x, half, 74, y - 16);
  const tiles = times(11, i => path`M${i * 40} ${y}L${i * 76 - 180} ${HEIGHT}`);
  return interior(y, colour, opening, [
    line(lighter(colour, 0.45), 5, opening),
    flat('#1f7f9c', box(0, 34, WIDTH, 22), box(0, y - 9, WIDTH, 9)),
    flat(
      '#ffd66e',
      ...times(20, i =>
        polygon([
          [i * 20 + 10, 38],
          [i * 20 + 17, 52],
          [i * 20 + 3, 52],
        ]),
      ),
    ),
    faint(
      0.16,
      line(
        'light',
        1,
        ...tiles,
        path`M0 ${y + 22}L${WIDTH} ${y + 22}M0 ${y + 56}L${WIDTH} ${y + 56}`,
      ),
    ),
  ]);
};

const cell = ({ y, x = WIDTH / 2, colour = '#6c6c94' }, random) => {
  const window = archHole(x, 30, 84, 146);
  const blocks = times(48, i => {
    const row = Math.floor(i / 8);
    const [left, top] = [(i % 8) * 56 - (row % 2) * 28, y - 34 - row * 36];
    const clear = Math.abs(left + 25 - x) > 58 || top > 150 || top < 48;
    return clear && random() < 0.7 ? box(left, top, 51, 31) : '';
  });
  return interior(y, colour, window, [
    faint(0.16, flat('shade', ...blocks)),
    line(
      darker(colour, 0.7),
      4,
      window,
      ...[-15, 0, 15].map(at => path`M${x + at} 88L${x + at} 146`),
    ),
  ]);
};

const pavilion = ({ y, x = WIDTH / 2, colour = '#c9644a' }) => {
  const door = path`M${x} 70Q${x - 14} ${y - 60} ${x - 58} ${y}L${
    x + 58
  } ${y}Q${x + 14} ${y - 60} ${x} 70Z`;
  const drapes = times(13, i => i + 1)
    .flatMap(i => [-i, i])
    .map(i => {
      const [top, foot] = [x + i * 26, x + i * 46 + Math.sign(i) * 40];
      return path`M${top - 5} 0L${top + 5} 0Q${top + 8} ${y / 2} ${
        foot + 9
      } ${y}L${foot - 9} ${y}Q${top - 8} ${y / 2} ${top - 5} 0Z`;
    });
  return interior(y, colour, door, [
    faint(0.2, flat('light', ...drapes)),
    line('#f7e4c0', 4, door),
    flat(
      '#2f6f8c',
      polygon([
        [60, y + 14],
        [340, y + 14],
        [384, y + 62],
        [16, y + 62],
      ]),
    ),
    flat(
      '#f0b44c',
      bar(62, y + 19, 338, y + 19, 1.2),
      bar(30, y + 56, 370, y + 56, 1.4),
      each(oval, `16 ${y + 62} 3, 384 ${y + 62} 3`),
    ),
  ]);
};

export const INTERIORS = { room, hall, cell, pavilion };
