import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, space } from '../stylesheets/theme';
import Icon from './Icon';
import Type from './Type';

/** A row of figures, each `{icon, color, value, label}`. */
const Stats = ({ stats }) => (
  <View style={styles.stats}>
    {stats.map(({ icon, color, value, label }) => (
      <View key={icon} accessible style={[layout.frosted, styles.stat]}>
        <Icon name={icon} color={color} />
        <Type variant="heading" centred>
          {value}
        </Type>
        <Type variant="small" color={colors.muted} centred>
          {label}
        </Type>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  stats: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm },
  stat: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});

export default Stats;
