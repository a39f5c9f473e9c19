import { each, leaf, oval, times, toward } from '../geometry.js';
import { darker, flat, lighter, line } from '../paint.js';

const GOLD = '#ffc94d';
const BAND = 'M30 33Q50 22 70 33';
const VEIL = 'M25 44C22 4 78 4 75 44Q76 62 81 79L19 79Q24 62 25 44Z';
const HOOD = 'M26 50C18 4 82 4 74 50Q70 28 50 24Q30 28 26 50Z';

const earrings = () => line(GOLD, 1.5, each(oval, '31 53.6 2.8, 69 53.6 2.8'));

const veil = ({ trim }) => ({
  behind: [flat(darker(trim, 0.16), VEIL)],
  over: [
    flat(
      trim,
      HOOD,
      'M26 46Q30 62 40 72L34 80Q22 66 26 46ZM74 46Q78 66 66 80L60 72Q70 62 74 46Z',
    ),
  ],
});

/**
 * Each gives what is drawn `over` the head. What has a part `behind` the head
 * hides the hair there.
 */
export const HEADWEAR = {
  veil,
  coinVeil: sitter => ({
    behind: veil(sitter).behind,
    over: [
      ...veil(sitter).over,
      flat(
        GOLD,
        ...times(7, i => oval(...toward([50, 52], i * 13 - 39, 25.4), 2.1)),
      ),
    ],
  }),
  headcloth: ({ trim, robe }) => ({
    behind: [
      flat(
        darker(trim, 0.14),
        'M26 42C24 6 76 6 74 42Q75 60 80 76L20 76Q25 60 26 42Z',
      ),
    ],
    over: [
      flat(trim, 'M28 40C26 8 74 8 72 40Q50 22 28 40Z'),
      line(darker(robe), 3, 'M29.6 30Q50 17 70.4 30'),
    ],
  }),
  shawl: ({ trim }) => ({
    behind: [flat('#d8d4e4', VEIL)],
    over: [
      flat(
        '#fffaf0',
        HOOD,
        'M26 44L31 46L33 78L21 76ZM69 46L74 44L79 76L67 78Z',
      ),
      line(
        trim,
        1.8,
        'M29 34C34 15 66 15 71 34M24 66L31.6 67M23.4 71L32 72M68.4 67L76 66M68 72L76.6 71',
      ),
    ],
  }),
  turban: ({ trim }) => ({
    over: [
      flat(trim, 'M29 39C16 4 84 4 71 39Q62 30 50 29Q38 30 29 39Z'),
      line(
        darker(trim),
        1.2,
        'M31 34Q46 26 62 16M50 28Q42 20 35 19M56 28Q66 26 70 24',
      ),
    ],
  }),
  headwrap: ({ trim }) => ({
    over: [
      flat(trim, 'M30 41C16 3 84 3 70 41Q64 29 50 28Q36 29 30 41Z'),
      line(lighter(trim, 0.7), 1.5, 'M31 31Q42 20 58 20M58 23Q66 26 69 32'),
      earrings(),
    ],
  }),
  cap: ({ trim }) => ({
    over: [
      flat(trim, 'M30 33C29 8 71 8 70 33Q50 24 30 33Z'),
      line(darker(trim), 3, 'M31 31.6Q50 23 69 31.6'),
    ],
  }),
  band: ({ trim }) => ({ over: [line(trim, 3.6, BAND)] }),
  circlet: ({ trim }) => ({
    over: [
      line(GOLD, 2.2, BAND),
      flat(trim, oval(50, 28, 2.6, 3.2)),
      earrings(),
    ],
  }),
  crown: ({ trim }) => ({
    over: [
      flat(GOLD, 'M28 14L39 21L50 8L61 21L72 14L69 32Q50 25 31 32Z'),
      flat(trim, each(oval, '50 22 2.8 3.4, 37 26 1.9, 63 26 1.9')),
    ],
  }),
  tiara: ({ trim }) => ({
    over: [
      flat(
        GOLD,
        ...times(5, i =>
          leaf(
            ...toward([50, 52], i * 18 - 36, 25),
            i === 2 ? 19 : 14,
            i * 15 - 30,
            7,
          ),
        ),
      ),
      line(GOLD, 3, 'M31 32Q50 20 69 32'),
      flat(trim, oval(50, 19, 2, 3)),
      earrings(),
    ],
  }),
  helmet: ({ trim }) => ({
    over: [
      flat(
        trim,
        'M28 52L28 34Q30 16 50 8Q70 16 72 34L72 52L66 48L66 34Q50 29 34 34L34 48Z',
      ),
      line(lighter(trim, 0.55), 2.6, 'M29.4 32.6Q50 25 70.6 32.6M50 11L50 28'),
    ],
  }),
  mitre: () => ({
    over: [
      flat('#fffaf0', 'M30 36C14 0 86 0 70 36Q50 26 30 36Z'),
      line('#3456b8', 1.6, 'M30 26Q50 16 70 26'),
      line(GOLD, 5, 'M32 32.6Q50 24 68 32.6'),
    ],
  }),
  flowers: ({ trim }) => ({
    over: [
      flat(
        trim,
        ...[
          [33, 29],
          [41, 22],
        ].flatMap(centre =>
          times(5, i => oval(...toward(centre, i * 72, 3), 2.3)),
        ),
      ),
      flat(GOLD, each(oval, '33 29 1.7, 41 22 1.7')),
      earrings(),
    ],
  }),
};
