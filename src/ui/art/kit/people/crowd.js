import { times } from '../geometry.js';
import { movedShapes } from '../paint.js';
import { standing } from '../pieces/kinds.js';
import { PEOPLE } from './person.js';
import { POSES } from './poses.js';

const ROBES = ['#b8563c', '#4f7fb8', '#7f8f44'];
const SPACING = { bow: 80, kneel: 36, plead: 36, mourn: 36, cower: 36 };

/** Joins the shapes that share a paint and a place in each figure's order. */
const merged = figures =>
  figures[0].flatMap((_, part) => {
    const byPaint = new Map();
    for (const { [part]: shape } of figures) {
      const drawn = byPaint.get(shape.paint)?.d ?? '';
      byPaint.set(shape.paint, { ...shape, d: drawn + shape.d });
    }
    return [...byPaint.values()];
  });

/** A row of men in three robes, which costs the same paths however long. */
const crowd = ({ count = 3, ...item }, { random }) => {
  const men = ROBES.map(colour => PEOPLE.man.draw({ colour, ...item }));
  return merged(
    times(count, index =>
      movedShapes(men[index % men.length], {
        x: (index - (count - 1) / 2) * (SPACING[item.pose] ?? 31),
        y: (index % 2) * 4,
        scale: 0.94 + random() * 0.08,
      }),
    ),
  );
};

export const CROWDS = { crowd: standing(0, crowd, Object.keys(POSES)) };
