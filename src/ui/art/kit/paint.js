import { moved } from './geometry.js';

// A shape is {d, paint, width?, opacity?, shines?}. Its paint is a hex colour,
// one of the layer's inks ('leaf', 'light'...) or a gradient of those.

const channels = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

const combine = (a, b, blend) => {
  const other = channels(b);
  const digits = channels(a).map((value, index) =>
    Math.round(blend(value, other[index])).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('')}`;
};

export const mix = (a, b, share) =>
  combine(a, b, (x, y) => x + (y - x) * share);
export const multiply = (a, b) => combine(a, b, (x, y) => (x * y) / 255);
export const darker = (colour, share = 0.22) => mix(colour, '#2a1240', share);
export const lighter = (colour, share = 0.3) => mix(colour, '#fff6dc', share);

export const flat = (paint, ...paths) => ({ paint, d: paths.join('') });
export const line = (paint, width, ...paths) => ({
  ...flat(paint, ...paths),
  width,
});
export const faint = (opacity, shape) => ({ ...shape, opacity });

/** Gives its own light, so night and distance do not dim it. */
export const shining = shape => ({ ...shape, shines: true });

/** Stops are [offset, colour, opacity?]. */
export const downward = (y1, y2, ...stops) => ({
  tag: 'linearGradient',
  place: { x1: 0, y1, x2: 0, y2 },
  stops,
});
export const outward = ([cx, cy], r, ...stops) => ({
  tag: 'radialGradient',
  place: { cx, cy, r },
  stops,
});

export const halo = (colour, radius, strength, centre = [0, 0]) =>
  outward(
    centre,
    radius,
    [0, colour, strength],
    [0.3, colour, strength * 0.55],
    [0.65, colour, strength * 0.15],
    [1, colour, 0],
  );

/** The same shapes somewhere else. Gradients stay put, so use flat paints. */
export const movedShapes = (shapes, place) =>
  shapes.map(shape => ({
    ...shape,
    d: moved(shape.d, place),
    ...(shape.width && { width: shape.width * (place.scale ?? 1) }),
  }));
