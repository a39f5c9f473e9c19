// Paths use only absolute M, L, Q, C and Z, so that every two numbers are a
// point, and run clockwise, so that overlapping ones merge without holes.

export const WIDTH = 400;
export const HEIGHT = 300;

export const round = value => Math.round(value * 10) / 10;
export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A template tag that rounds the numbers of a path. */
export const path = (texts, ...numbers) =>
  numbers.reduce(
    (text, number, index) => text + round(number) + texts[index + 1],
    texts[0],
  );

const radians = degrees => (degrees * Math.PI) / 180;

/** The point at a distance, in degrees clockwise from straight up. */
export const toward = ([x, y], degrees, distance) => [
  x + Math.sin(radians(degrees)) * distance,
  y - Math.cos(radians(degrees)) * distance,
];

export const moved = (d, { x = 0, y = 0, scale = 1, turn = 0, flip }) => {
  const cos = Math.cos(radians(turn)) * scale;
  const sin = Math.sin(radians(turn)) * scale;
  const side = flip ? -1 : 1;
  return d.replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, u, v) =>
      `${round(x + side * (u * cos - v * sin))} ${round(
        y + u * sin + v * cos,
      )}`,
  );
};

export const polygon = points =>
  `M${points.map(([x, y]) => path`${x} ${y}`).join('L')}Z`;

export const box = (x, y, width, height) =>
  path`M${x} ${y}L${x + width} ${y}L${x + width} ${y + height}L${x} ${
    y + height
  }Z`;

// Ovals and sparkles come by the hundred, so each number is printed only once.
const printed = numbers => numbers.map(number => String(round(number)));
const ovalSteps = (centre, radius) =>
  printed([-1, -0.552, 0, 0.552, 1].map(step => centre + step * radius));

export const oval = (x, y, rx, ry = rx) => {
  const [x0, x1, x2, x3, x4] = ovalSteps(x, rx);
  const [y0, y1, y2, y3, y4] = ovalSteps(y, ry);
  return (
    `M${x0} ${y2}C${x0} ${y1} ${x1} ${y0} ${x2} ${y0}` +
    `C${x3} ${y0} ${x4} ${y1} ${x4} ${y2}C${x4} ${y3} ${x3} ${y4} ${x2} ${y4}` +
    `C${x1} ${y4} ${x0} ${y3} ${x0} ${y2}Z`
  );
};

export const sparkle = (x, y, r) => {
  const [x0, x1, x2, y0, y1, y2] = printed([x - r, x, x + r, y - r, y, y + r]);
  const inward = `Q${x1} ${y1} `;
  return `M${x1} ${y0}${inward}${x2} ${y1}${inward}${x1} ${y2}${inward}${x0} ${y1}${inward}${x1} ${y0}Z`;
};

/** Calls a path maker once for each "a b c" of a list like "a b c, d e f". */
export const each = (make, list) =>
  list
    .split(',')
    .map(numbers => make(...numbers.trim().split(' ').map(Number)))
    .join('');

/** A tapering bar with round ends. */
export const limb = ([ax, ay], [bx, by], startRadius, endRadius) => {
  const length = Math.hypot(bx - ax, by - ay);
  const [ux, uy] = [(bx - ax) / length, (by - ay) / length];
  const cap = (x, y, r) => {
    const [sx, sy, fx, fy] = [uy * r, -ux * r, ux * r * 1.33, uy * r * 1.33];
    return (
      path`${x + sx} ${y + sy}C${x + sx + fx} ${y + sy + fy} ` +
      path`${x - sx + fx} ${y - sy + fy} ${x - sx} ${y - sy}`
    );
  };
  return `M${cap(bx, by, endRadius)}L${cap(ax, ay, -startRadius)}Z`;
};

export const bar = (ax, ay, bx, by, radius, endRadius = radius) =>
  limb([ax, ay], [bx, by], radius, endRadius);

export const leaf = (x, y, length, degrees, width = length * 0.36) => {
  const middle = toward([x, y], degrees, length * 0.55);
  const [tx, ty] = toward([x, y], degrees, length);
  const [lx, ly] = toward(middle, degrees - 90, width);
  const [rx, ry] = toward(middle, degrees + 90, width);
  return path`M${x} ${y}Q${lx} ${ly} ${tx} ${ty}Q${rx} ${ry} ${x} ${y}Z`;
};

export const fan = (count, spread, radius, x = 0, y = 0) =>
  times(count, index => {
    const angle = (index * 360) / count;
    const half = spread * (index % 2 ? 0.55 : 1);
    return polygon([
      [x, y],
      toward([x, y], angle - half, radius),
      toward([x, y], angle + half, radius),
    ]);
  }).join('');

/** The upper half of a circle about the origin, as an open line. */
export const arch = r =>
  path`M${-r} 0C${-r} ${-r * 0.552} ${-r * 0.552} ${-r} 0 ${-r}` +
  path`C${r * 0.552} ${-r} ${r} ${-r * 0.552} ${r} 0`;

/** A round-topped opening that stands on (x, y). */
export const doorway = (x, y, half, height) =>
  path`M${x - half} ${y}L${x - half} ${y - height + half}Q${x} ${
    y - height - half
  } ${x + half} ${y - height + half}L${x + half} ${y}Z`;

// How much each point of a segment, from its start on, pulls on its middle.
const MIDDLE_WEIGHTS = {
  Q: [0.25, 0.5, 0.25],
  C: [0.125, 0.375, 0.375, 0.125],
};

/** Each segment's end and each curve's middle: enough to measure a path by. */
export const pointsAlong = d => {
  const points = [];
  for (const [, command, numbers] of d.matchAll(/([MLQC])([^A-Z]+)/g)) {
    const values = [
      ...(points[points.length - 1] ?? []),
      ...numbers.split(' ').map(Number),
    ];
    const weights = MIDDLE_WEIGHTS[command];
    if (weights) {
      points.push(
        [0, 1].map(axis =>
          weights.reduce(
            (sum, weight, i) => sum + weight * values[i * 2 + axis],
            0,
          ),
        ),
      );
    }
    points.push(values.slice(-2));
  }
  return points;
};
