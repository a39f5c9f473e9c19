import { each, oval } from '../geometry.js';

// Drawn in a square of 100, about a face at (50, 44).

export const HAIRSTYLES = {
  short: {
    back: oval(50, 38, 21, 20),
    front: 'M31 42C28 14 72 14 69 42Q66 32 60 29Q46 35 36 31Q32 35 31 42Z',
  },
  long: {
    back: 'M27 44C24 8 76 8 73 44Q78 62 72 72L28 72Q22 62 27 44Z',
    front: 'M31 44C26 12 74 12 69 44Q62 36 50 27Q38 36 31 44Z',
  },
  curls: {
    back: each(
      oval,
      '30 46 6.5, 29 37 7, 34 27 8, 44 22 8, 56 22 8, 66 27 8, 71 37 7, 70 46 6.5',
    ),
    front: each(oval, '37 28 5.5, 45 25 6, 54 24.5 6, 63 28 5.5'),
  },
};

const MOUSTACHE =
  'M50 51C55 48 61 51 63 56Q55 57 50 53.6Q45 57 37 56C39 51 45 48 50 51Z';

export const BEARDS = {
  short: `M32 45Q35 53 41 53L59 53Q65 53 68 45C70 62 60 70 50 70C40 70 30 62 32 45Z${MOUSTACHE}`,
  long: `M31.6 44Q34 53 41 53L59 53Q66 53 68.4 44C73 56 70 64 65 69Q64 77 57 79Q54 85 50 86Q46 85 43 79Q36 77 35 69C30 64 27 56 31.6 44Z${MOUSTACHE}`,
};

export const HEADCLOTH = {
  back: 'M26 42C24 6 76 6 74 42Q75 60 80 76L20 76Q25 60 26 42Z',
  front: 'M28 40C26 8 74 8 72 40Q50 24 28 40Z',
  band: 'M28.6 32Q50 19 71.4 32',
};
