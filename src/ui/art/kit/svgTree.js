const gradientNode = ({ tag, place, stops }, id) => ({
  tag,
  props: { id, gradientUnits: 'userSpaceOnUse', ...place },
  children: stops.map(([offset, stopColor, stopOpacity = 1]) => ({
    tag: 'stop',
    props: { offset, stopColor, stopOpacity },
  })),
});

const paintProps = ({ width, opacity = 1 }, paint) =>
  width
    ? {
        fill: 'none',
        stroke: paint,
        strokeWidth: width,
        strokeOpacity: opacity,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      }
    : { fill: paint, fillOpacity: opacity };

/**
 * Shapes as SVG nodes, {tag, props, children?}. A browser shares gradient ids
 * across the page, so each drawing on it needs an `idPrefix` of its own.
 */
export const svgTree = (shapes, idPrefix) => {
  const gradients = [];
  const paths = shapes.map(shape => {
    const { d, paint, transform } = shape;
    const id = `${idPrefix}-${gradients.length}`;
    if (paint.stops) {
      gradients.push(gradientNode(paint, id));
    }
    const props = paintProps(shape, paint.stops ? `url(#${id})` : paint);
    return {
      tag: 'path',
      props: { d, ...props, ...(transform && { transform }) },
    };
  });
  return [{ tag: 'defs', props: {}, children: gradients }, ...paths];
};
