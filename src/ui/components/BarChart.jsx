import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { layout } from '../stylesheets/layout';
import { colors, space } from '../stylesheets/theme';
import Type from './Type';

const HEIGHT = 96;
const WIDTH = 24;
const CORNER = 6;

/** Bars of `{value, text, name, label}`; `label` is the bar for a screen reader. */
const BarChart = ({ bars, color, max }) => {
  const top = max ?? Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      {bars.map(({ value, text, name, label }) => {
        const height = value && Math.max(CORNER, (HEIGHT * value) / top);
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={label}
            style={[layout.fill, styles.bar]}
          >
            <Type variant="smallStrong" maxFontSizeMultiplier={1.1}>
              {text}
            </Type>
            <Svg width={WIDTH} height={HEIGHT}>
              <Rect
                width={WIDTH}
                height={HEIGHT}
                rx={CORNER}
                fill={colors.frost}
              />
              <Rect
                y={HEIGHT - height}
                width={WIDTH}
                height={height}
                rx={CORNER}
                fill={color}
              />
            </Svg>
            <Type
              variant="small"
              color={colors.muted}
              maxFontSizeMultiplier={1.1}
            >
              {name}
            </Type>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  bar: { alignItems: 'center', gap: space.xs },
});

export default BarChart;
