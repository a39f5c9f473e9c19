import { bar, each, oval, sparkle } from '../geometry.js';
import { flat } from '../paint.js';

// All drawn about the centre of the head, which faces right.

export const FACE = `${oval(0, 0, 7.4, 8.2)}M6.6 -2L9.2 2.2L6 3.6Z`;
export const EYE = oval(3.8, -1, 0.95, 1.15);

export const SHORT_HAIR =
  'M-5 7C-12 2 -11 -10 -1 -10.4C5 -11 9 -8 7.6 -4.2Q3 -6 -0.6 -4Q-1 0 -3 0.6Q-3 5 -5 7Z';
export const PARTED_HAIR =
  'M-8 8C-12 2 -11 -3 -9 -6C-5 -13 8 -12 7.6 -3.6Q4 -6 1 -5Q0 0 -2.6 3Q-3 8 -8 8Z';
export const TRESSES =
  'M-15 23C-10 16 -13 6 -10 -2L-2 2C-2 10 -2 15 -5 21Q-9 27 -15 23Z';
export const BEARD =
  'M-3.4 0.4Q1 5.4 4 4L8 4C9 10 7 15 4 16C-2 13 -5 7 -3.4 0.4Z';
export const HEADCLOTH =
  'M-15 17C-11 8 -12 0 -9.6 -5C-6 -13.6 8 -13 8 -4L0 -3.6Q-3 0 -3 6Q-2 13 -5 18Q-10 20 -15 17Z';
export const HEAD_CORD = bar(-9.4, -3.8, 6.8, -7, 0.9);
export const MARK = sparkle(5, -6.6, 3.8) + oval(5, -6.6, 1.2);

const SHUT_EYE = 'M2 -1.4Q3.8 0 5.6 -1.4Q3.8 1.4 2 -1.4Z';

/** What is drawn in place of the plain eye. */
export const MOODS = {
  asleep: SHUT_EYE,
  crying: SHUT_EYE,
  glad: 'M2 -0.4Q3.8 -3.4 5.6 -0.4Q3.8 -1.6 2 -0.4ZM2.4 3.6L6.6 4.2Q4 8 2.4 3.6Z',
  angry: EYE + bar(1.6, -3.8, 6, -2, 0.6),
};
export const TEARS =
  'M3.6 0.4Q6 4.4 3.6 4.6Q1.2 4.4 3.6 0.4ZM12 2Q15.4 7.6 12 7.8Q8.6 7.6 12 2Z';

export const HEADDRESSES = {
  pharaoh: [
    flat(
      '#ffc94d',
      'M-15 10L-12 -6C-8 -14 8 -14 8 -4L0 -3.6L-1 18L-7 18L-8 10Z',
      bar(7, -8, 9.4, -13, 1.3),
    ),
    flat(
      '#2456b0',
      each(
        bar,
        '-8.6 -8 4 -8.6 0.9, -11.4 -3 -1.4 -3 0.9, -12.4 2 -1.6 2 0.9, -13.4 7 -1.8 7 0.9, -6.6 13 -2 13 0.9',
      ),
    ),
  ],
  wig: [
    flat('#20162e', 'M-12 10L-11 -4C-8 -14 8 -14 8.2 -3.6L0 -3.6L-1 10Z'),
    flat('#ffc94d', bar(-10, -5, 7.4, -5.6, 1.2)),
  ],
};
