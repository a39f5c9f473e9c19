import { each, leaf, oval, path, times } from '../geometry.js';
import { flat } from '../paint.js';

const hem = y =>
  times(5, i => leaf(i * 4.8 - 9.6, y, 15, 196 - i * 8, 5)).join('');

const stripe = (y, half) =>
  path`M${-half} ${y}L${half - 1} ${y}L${half} ${y + 6}L${-half - 1} ${y + 6}Z`;

/** `trim` and `ornaments` are drawn about the hip, and lean with the back. */
export const CLOTHES = {
  robe: { skirt: 'long', sleeves: true, colour: '#d9604a' },
  tunic: { skirt: 'short', colour: '#e8d0a0' },
  skins: { skirt: 'short', colour: '#e8c48c', trim: hem(20) },
  leaves: {
    skirt: 'short',
    colour: '#62b84e',
    trim: hem(-24) + hem(-12) + hem(6),
  },
  coat: {
    skirt: 'long',
    sleeves: true,
    colour: '#f0504c',
    ornaments: [
      flat('#ffd23c', each(stripe, '-22 9.6, 3 9.2, 39 13.4')),
      flat('#2f9fe8', each(stripe, '-13 9.2, 27 12.2')),
      flat('#3cc46e', stripe(15, 10.8)),
    ],
  },
  linen: {
    skirt: 'long',
    colour: '#fff8ea',
    ornaments: [
      flat(
        '#ffc94d',
        oval(0, -25, 9.4, 6.4),
        stripe(-4, 8.6),
        'M1 0L6 0L9 24L1 24Z',
      ),
      flat('#1f9fb0', oval(0, -26.4, 6.6, 4)),
    ],
  },
};
