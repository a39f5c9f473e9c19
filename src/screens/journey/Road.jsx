import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../ui/stylesheets/theme';

export const STOP_RADIUS = 34;

const FILLS = {
  complete: colors.gold,
  open: colors.leaf,
  locked: colors.slate,
};

const TRAVELLED = { stroke: colors.gold, strokeWidth: 7 };
const AHEAD = {
  stroke: colors.white,
  strokeOpacity: 0.4,
  strokeWidth: 6,
  strokeDasharray: '0.1 14',
};

/** Half of the S-bend between two stops, from this stop to the row's edge. */
const halfBend = (x, otherX, y, edgeY) => {
  const [reach, rise] = [otherX - x, edgeY - y];
  return `M${x} ${y}c0 ${rise * 0.6} ${reach / 4} ${rise * 0.85} ${
    reach / 2
  } ${rise}`;
};

/** One row of the map: a hill, the road in and out, and the stop between them. */
const Road = ({ width, height, x, fromX, toX, status, isReached }) => {
  const y = height / 2;
  const isLeft = x < width / 2;
  const [near, far] = isLeft ? [0, width * 0.62] : [width, width * 0.38];
  const stretches = [
    { otherX: fromX, edgeY: 0, isTravelled: isReached },
    { otherX: toX, edgeY: height, isTravelled: status === 'complete' },
  ].filter(({ otherX }) => otherX !== undefined);

  return (
    <Svg aria-hidden width={width} height={height} style={styles.road}>
      <Path
        d={`M${near} ${y}Q${x} ${y - 10} ${far} ${height}H${near}Z`}
        fill={colors.white}
        fillOpacity={0.04}
      />
      {stretches.map(({ otherX, edgeY, isTravelled }) => (
        <Path
          key={edgeY}
          d={halfBend(x, otherX, y, edgeY)}
          fill="none"
          strokeLinecap="round"
          {...(isTravelled ? TRAVELLED : AHEAD)}
        />
      ))}
      <Circle cx={x} cy={y + 5} r={STOP_RADIUS} fill={colors.night} />
      <Circle
        cx={x}
        cy={y}
        r={STOP_RADIUS - 1.5}
        fill={FILLS[status]}
        stroke={colors.white}
        strokeOpacity={0.5}
        strokeWidth={3}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  road: { position: 'absolute' },
});

export default memo(Road);
