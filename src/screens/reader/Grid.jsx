import { StyleSheet, View } from 'react-native';
import Icon from '../../ui/components/Icon';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, space } from '../../ui/stylesheets/theme';

/** Buttons in columns, each `{value, title, label, isLocked}`. */
const Grid = ({ cells, columns, current, onPick }) => (
  <View style={styles.grid}>
    {cells.map(({ value, title, label, isLocked }) => (
      <View key={value} style={[styles.slot, { width: `${100 / columns}%` }]}>
        <Touch
          label={label}
          aria-current={value === current}
          style={[
            layout.frosted,
            layout.middle,
            styles.cell,
            value === current && styles.current,
          ]}
          onPress={() => onPick(value)}
        >
          <Type
            variant="strong"
            centred
            color={value === current ? colors.ink : colors.white}
            style={layout.shrink}
          >
            {title}
          </Type>
          {isLocked && (
            <Icon
              name="lock"
              size={14}
              color={value === current ? colors.ink : colors.muted}
            />
          )}
        </Touch>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { padding: space.xs },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: 48,
    padding: space.xs,
    borderRadius: radius.sm,
  },
  current: { backgroundColor: colors.white },
});

export default Grid;
