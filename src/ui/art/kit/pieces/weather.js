import { WIDTH, bar, each, oval, path, sparkle, times } from '../geometry.js';
import { downward, faint, flat, line, shining } from '../paint.js';
import { floating, spread } from './kinds.js';

export const WEATHER = {
  stars: spread(({ count = 60, y = 170 }, { random }) => [
    faint(
      0.85,
      flat(
        'light',
        ...times(count, index =>
          sparkle(
            random() * WIDTH,
            random() ** 1.3 * y,
            index % 9 ? 1.2 + random() * 1.4 : 4,
          ),
        ),
      ),
    ),
  ]),

  rain: spread(({ count = 80, y = 270 }, { random }) => [
    faint(
      0.4,
      line(
        'light',
        0.8,
        ...times(count, () => {
          const [x, top] = [random() * WIDTH, random() * y];
          return path`M${x} ${top}L${x - 4} ${top + 12}`;
        }),
      ),
    ),
  ]),

  cloud: floating(() => [
    faint(
      0.85,
      flat(
        'cloud',
        bar(-46, 6, 46, 6, 5),
        each(oval, '-26 0 11, -6 -6 16, 15 -2 12, 30 3 8'),
      ),
    ),
  ]),

  wisp: floating(() => [
    faint(
      0.55,
      flat(
        'cloud',
        each(bar, '-48 0 26 0 2.2, -18 4 48 4 2.2, -26 -4 4 -4 2.2'),
      ),
    ),
  ]),

  cloudbank: floating(() => [
    flat(
      downward(-20, 26, [0, 'cloud', 0.7], [1, 'cloudLit', 0.55]),
      each(
        oval,
        '-52 9 9 4, -38 12 12 6, -20 16 12 7, 0 14 14 7, 20 16 11 6, 37 11 12 6, 53 6 9 4, 0 0 50 14',
      ),
    ),
    flat(
      downward(-8, 22, [0, 'cloud'], [1, 'cloudLit']),
      each(
        oval,
        '-45 2 8 5, -33 5 9 7, -20 6 8 7, -7 9 10 8, 7 7 8 7, 19 6 9 7, 31 3 8 6, 42 0 8 5, -30 -6 13 10, -6 -9 20 15, 22 -7 15 11, 0 0 40 8',
      ),
    ),
  ]),

  wind: floating(() => [
    faint(
      0.8,
      line(
        'light',
        1.5,
        'M-50 2C-26 -8 0 6 24 0C42 -5 36 -22 26 -18C19 -15 23 -8 28 -10',
        'M-38 10C-14 3 10 16 36 9C52 6 52 22 43 21C38 20 39 15 42 15M-36 -9Q-20 -13 -2 -8',
      ),
    ),
  ]),

  lightning: floating(() => [
    flat('light', 'M4 -50L14 -50L2 -14L14 -17L-12 50L-2 -3L-13 0Z'),
  ]),

  // Rises from its foot, which is its origin.
  smoke: floating(({ colour = 'cloud' }) => [
    shining(
      flat(
        downward(
          -100,
          0,
          [0, colour, 0],
          [0.6, colour, 0.55],
          [1, colour, 0.8],
        ),
        'M-2 0C-12 -18 4 -28 -8 -48C-20 -68 -4 -80 -14 -100L20 -100C26 -78 4 -68 11 -48C17 -28 -1 -18 3 0Z',
      ),
    ),
  ]),

  // Winds upward around whoever stands at its origin.
  swirl: floating((_, { random }) => [
    flat(
      'light',
      ...times(130, index => {
        const angle = index / 8;
        const reach = 52 - index * 0.18 + random() * 6;
        const y = Math.sin(angle) * 9 - index * 0.4 + random() * 4;
        return sparkle(
          Math.cos(angle) * reach,
          y,
          index % 11 ? 1 + random() * 1.4 : 4,
        );
      }),
    ),
  ]),
};
