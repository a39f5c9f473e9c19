import { HEIGHT, WIDTH, leaf, oval, path, times, toward } from '../geometry.js';
import { downward, faint, flat } from '../paint.js';
import { cover } from './kinds.js';

/** Calls `make(x, y, scale)` at scattered spots, larger toward the viewer. */
const scatter = ({ count = 14, down = 6 }, { ground, random }, make) =>
  times(count, index => {
    const x = ((index + random()) / count) * WIDTH;
    const near = random();
    const top = ground(x) + down;
    return make(x, top + near * (HEIGHT - top), 0.7 + near * 0.8);
  });

/** A band that winds from the layer's edge at `x` to the picture's foot at `to`. */
const winding = ({ x = 200, to = x, size = 60 }, ground) => {
  const top = ground(x) + 0.5;
  const [high, low] = [0.3, 0.45].map(share => top + (HEIGHT - top) * share);
  const [half, tip] = [size / 2, size / 18];
  return (
    path`M${x + tip} ${top}C${x + 70 + tip * 4} ${high} ${
      to - 70 + half
    } ${low} ${to + half} ${HEIGHT}` +
    path`L${to - half} ${HEIGHT}C${to - 70 - half * 0.4} ${low} ${
      x + 70 - tip * 3
    } ${high} ${x - tip} ${top}Z`
  );
};

export const GROUND_COVER = {
  grass: cover((item, context) => [
    faint(
      0.7,
      flat(
        item.colour ?? 'landLit',
        ...scatter(item, context, (x, y, scale) =>
          [-32, 0, 30]
            .map(lean => leaf(x, y, (lean ? 6 : 8) * scale, lean, 1.4))
            .join(''),
        ),
      ),
    ),
  ]),

  flowers: cover((item, context) => {
    const spots = scatter(item, context, (...spot) => spot);
    const petals = ([x, y, scale]) =>
      times(5, petal =>
        oval(...toward([x, y], petal * 72, 2 * scale), 1.5 * scale),
      ).join('');
    return [
      flat(item.colour ?? '#ffffff', ...spots.map(petals)),
      flat('#ffc94d', ...spots.map(([x, y, scale]) => oval(x, y, 1.1 * scale))),
    ];
  }),

  stones: cover((item, context) => [
    flat(
      'landDark',
      ...scatter(
        item,
        context,
        (x, y, scale) =>
          path`M${x - 5 * scale} ${y}C${x - 4 * scale} ${y - 5 * scale} ${
            x + 3 * scale
          } ${y - 5 * scale} ${x + 5 * scale} ${y}Z`,
      ),
    ),
  ]),

  river: cover((item, { ground }) => [
    flat(
      downward(
        ground(item.x ?? 200),
        HEIGHT,
        [0, '#d8faf4'],
        [0.4, '#62d0e6'],
        [1, '#2b9fd6'],
      ),
      winding(item, ground),
    ),
  ]),

  road: cover((item, { ground }) => [
    faint(0.3, flat('light', winding(item, ground))),
  ]),
};
