import { box, each, leaf, oval, times } from '../geometry.js';
import { darker, flat, line } from '../paint.js';

const GOLD = '#ffc94d';

/** What is worn over the robe, given the portrait's `trim` colour. */
export const GARMENTS = {
  stole: trim => [
    flat(
      trim,
      'M29 70L40 66Q41 84 47 96.6Q39 96 33 93.6Q29 82 29 70ZM60 66L71 70Q71 82 67 93.6Q61 96 53 96.6Q59 84 60 66Z',
    ),
  ],
  tunic: trim => [line(trim, 3.4, 'M39 67.6Q50 86 61 67.6M50 77L50 88')],
  mantle: trim => [
    flat(trim, 'M17 83Q22 70 40 66Q46 84 66 94Q38 103 17 83Z'),
    line(darker(trim), 1.1, 'M32 72Q38 86 52 94M25 77Q30 88 39 93'),
  ],
  necklace: trim => [
    line(trim, 2.4, 'M40 67Q50 82 60 67'),
    flat(
      GOLD,
      each(
        oval,
        '35 71 1.7, 38 76 1.7, 43 80.4 1.7, 50 83 3, 57 80.4 1.7, 62 76 1.7, 65 71 1.7',
      ),
    ),
  ],
  collar: trim => [
    flat(GOLD, 'M28 71L40 66L60 66L72 71C68 96 32 96 28 71Z'),
    line(trim, 3.4, 'M34 71C39 88 61 88 66 71'),
  ],
  armour: trim => [
    flat(
      trim,
      'M17 83Q21 70 38 66L37 77Q28 79 23 88ZM62 66Q79 70 83 83L77 88Q72 79 63 77Z',
    ),
    line(
      trim,
      1.3,
      ...times(8, i => {
        const [x, y] = [36 + (i % 4) * 7, i < 4 ? 81 : 88];
        return `M${x} ${y}Q${x + 3.5} ${y + 6} ${x + 7} ${y}`;
      }),
    ),
  ],
  fur: trim => [
    flat(
      trim,
      ...times(9, i =>
        leaf(26 + i * 6, 72 - (i % 8 ? 4 : 0), 18, 196 - i * 4, 7),
      ),
    ),
  ],
  stripes: trim => [
    flat(trim, 'M24 74L31 69L31 92.6L24 89ZM54 68L61 66.4L61 95L54 96.6Z'),
    flat('#2f9fe8', 'M39 66.4L46 68L46 96.6L39 95ZM69 69L76 74L76 89L69 92.6Z'),
    flat('#3cc46e', 'M31 69L35 67.4L35 94L31 92.6ZM48 70L52 70L52 97L48 97Z'),
  ],
  breastplate: () => [
    flat(
      GOLD,
      box(37, 75, 26, 20),
      'M31 69L36 67L41 76L37 78ZM64 67L69 69L63 78L59 76Z',
    ),
    ...['#e03c5c', '#22b07c', '#3c6ce0'].map((gem, row) =>
      flat(
        gem,
        ...times(4, i =>
          box(39.4 + i * 5.7, 77.4 + ((row + i) % 3) * 5.6, 4, 4),
        ),
      ),
    ),
  ],
};
