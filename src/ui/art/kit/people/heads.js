import { oval, sparkle } from '../geometry.js';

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
export const MARK = sparkle(5, -6.6, 3.8) + oval(5, -6.6, 1.2);
