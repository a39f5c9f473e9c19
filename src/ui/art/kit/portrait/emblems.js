import { arch, moved } from '../geometry.js';
import { line } from '../paint.js';
import { PIECES } from '../pieces/index.js';
import { RAINBOW } from '../pieces/lights.js';

/** Each gives shapes about 100 units across, centred on the origin. */
export const EMBLEMS = {
  dove: () =>
    PIECES.dove
      .draw({ pose: 'olive' })
      .map(shape => ({ ...shape, d: moved(shape.d, { x: -6, y: 4 }) })),
  rainbow: () =>
    RAINBOW.map((colour, band) =>
      line(colour, 6, moved(arch(48 - band * 5.5), { y: 20 })),
    ),
};
