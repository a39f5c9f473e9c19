import { bar, box, each, path, times } from '../geometry.js';
import { downward, flat, line, shining } from '../paint.js';
import { standing } from './kinds.js';

const [PALE, WOOD, DARK] = ['#e0a568', '#b06a3c', '#663628'];
const PLANKING = downward(-60, 0, [0, '#c47c44'], [1, '#7a412c']);

const HULL =
  'M-112 -68Q-100 -52 -70 -51L70 -51Q100 -52 112 -68C110 -30 96 0 64 0L-64 0C-96 0 -110 -30 -112 -68Z';
const RAIL = 'M-112 -68Q-100 -52 -70 -51L70 -51Q100 -52 112 -68';
const PLANKS =
  'M-107 -45Q-92 -38 -70 -38L70 -38Q92 -38 107 -45M-101 -29Q-88 -25 -70 -25L70 -25Q88 -25 101 -29M-90 -13L90 -13';

const pane = (x, y) =>
  path`M${x - 4} ${y}L${x - 4} ${y - 7}Q${x} ${y - 14} ${x + 4} ${y - 7}L${
    x + 4
  } ${y}Z`;

const afloat = () => [
  flat(PALE, box(-56, -82, 112, 32)),
  flat('#a8443c', 'M-68 -79L-48 -100L48 -100L68 -79Z'),
  flat(PLANKING, HULL),
  line(
    DARK,
    0.9,
    PLANKS,
    'M-67 -79L67 -79M-58 -89L58 -89M-40 -51L-40 -38M30 -51L30 -38M62 -38L62 -25M-66 -38L-66 -25M-10 -25L-10 -13M44 -25L44 -13',
  ),
  line(PALE, 4, RAIL),
  shining(flat('#ffe9a0', ...times(5, i => pane(i * 20 - 40, -60)))),
];

const boarding = () => [
  ...afloat(),
  shining(flat('#ffdf8a', 'M-52 -16L-52 -38Q-39 -56 -26 -38L-26 -16Z')),
  flat(PALE, 'M-52 -17L-26 -17L-70 12L-124 12Z'),
];

const frame = () => [
  line(
    WOOD,
    2.6,
    ...times(
      9,
      i => path`M${i * 20 - 74} -20Q${i * 22 - 82} -50 ${i * 22 - 80} -76`,
    ),
    'M-94 -68L102 -68',
  ),
  line(
    PALE,
    3.6,
    ...times(
      9,
      i => path`M${i * 16 - 64} -4Q${i * 23 - 92} -22 ${i * 23 - 92} -66`,
    ),
    'M-64 -2C-96 -2 -110 -34 -112 -84M64 -2C96 -2 110 -34 112 -84M-110 -58L110 -58',
  ),
  flat(
    PLANKING,
    'M-103 -26L-30 -26L-30 -38L20 -38L20 -50L64 -50L64 -62L112 -62C109 -28 95 0 64 0L-64 0C-84 0 -96 -10 -103 -26Z',
  ),
  line(
    DARK,
    0.9,
    'M64 -50L109 -50M20 -38L106 -38M-30 -26L101 -26M-91 -13L91 -13M50 -38L50 -26M-4 -26L-4 -13M74 -26L74 -13',
  ),
  flat(
    DARK,
    each(bar, '-84 -18 -98 0 1.8, 84 -18 100 0 1.8'),
    each(box, '-58 -2 16 5, -8 -2 16 5, 42 -2 16 5'),
  ),
];

const STAGES = { afloat, boarding, frame };

export const ARK = {
  ark: standing(
    100,
    ({ pose = 'afloat' }) => STAGES[pose](),
    Object.keys(STAGES),
  ),
};
