import { createElement, useId } from 'react';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { svgTree } from './kit/svgTree';

const COMPONENTS = {
  defs: Defs,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
  path: Path,
};

const toElement = ({ tag, props, children }, key) =>
  createElement(COMPONENTS[tag], { ...props, key }, children?.map(toElement));

/** Draws the kit's shapes so that they cover the parent. */
const Drawing = ({ shapes, width, height }) => {
  const idPrefix = `art${useId().replace(/\W/g, '')}`;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {svgTree(shapes, idPrefix).map(toElement)}
    </Svg>
  );
};

export default Drawing;
