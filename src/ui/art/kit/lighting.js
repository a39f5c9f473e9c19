import { mix, multiply } from './paint.js';

const along = ([far, middle, near], depth) =>
  depth < 0.5 ? mix(far, middle, depth * 2) : mix(middle, near, depth * 2 - 1);

/**
 * The light at a depth, from 0 (far) to 1 (near): a function that gives a shape
 * its final colours. With a `tone`, the shape becomes a silhouette of it.
 */
export const lightingAt = (palette, depth, haze = 0.6) => {
  const { light, shade, cloud, tint } = palette;
  const land = along(palette.land, depth);
  const water = along(palette.water, depth);
  const hazy = colour => mix(colour, palette.land[0], (1 - depth) ** 3 * haze);
  const inks = {
    light,
    shade,
    cloud,
    cloudLit: mix(cloud, mix(light, palette.sky[1], 0.5), 0.4),
    land,
    landLit: mix(land, light, 0.26),
    landDark: mix(land, shade, 0.3),
    landFoot:
      depth < 0.6 ? mix(land, palette.sky[3], 0.4) : mix(land, shade, 0.34),
    water,
    waterLit: mix(water, light, 0.45),
    waterDeep: mix(water, palette.water[2], 0.85),
    leaf: hazy(palette.leaf),
    leafLit: hazy(mix(palette.leaf, multiply('#e4f57a', tint), 0.36)),
    leafDark: hazy(mix(palette.leaf, shade, 0.45)),
  };

  return (shape, tone) => {
    const lit = colour => {
      const chosen = tone && !shape.shines ? tone : colour;
      return (
        inks[chosen] ?? (shape.shines ? chosen : hazy(multiply(chosen, tint)))
      );
    };
    const { paint } = shape;
    const stops = paint.stops?.map(([at, colour, opacity]) => [
      at,
      lit(colour),
      opacity,
    ]);
    return { ...shape, paint: stops ? { ...paint, stops } : lit(paint) };
  };
};
