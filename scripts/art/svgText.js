import { svgTree } from '../../src/ui/art/kit/svgTree.js';

const attribute = ([name, value]) => {
  const dashed = name.replace(
    /^(fill|stroke|stop)([A-Z])/,
    (_, group, letter) => `${group}-${letter.toLowerCase()}`,
  );
  return ` ${dashed}="${value}"`;
};

const markup = ({ tag, props, children = [] }) =>
  `<${tag}${Object.entries(props).map(attribute).join('')}>${children
    .map(markup)
    .join('')}</${tag}>`;

/** The kit's shapes as an SVG element with the given attributes. */
export const svgText = (shapes, idPrefix, props) =>
  markup({
    tag: 'svg',
    props: { xmlns: 'http://www.w3.org/2000/svg', ...props },
    children: svgTree(shapes, idPrefix),
  });
