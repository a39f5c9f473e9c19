import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, radius } from '../stylesheets/theme';
import Icon from './Icon';

const METALS = [colors.bronze, colors.silver, colors.gold];

/** A badge's medal: its family's colour and icon, in the metal of its tier. */
const Medal = ({ badge: { icon, color, tier, tiers }, isEarned, size }) => (
  <View
    style={[
      layout.middle,
      styles.medal,
      { width: size, height: size, borderWidth: Math.round(size / 12) },
      isEarned && {
        backgroundColor: color,
        borderColor: METALS[Math.ceil((tier / tiers) * METALS.length) - 1],
      },
    ]}
  >
    <Icon
      name={isEarned ? icon : 'lock'}
      size={Math.round(size * (isEarned ? 0.52 : 0.4))}
      color={isEarned ? colors.white : colors.tileEdge}
    />
  </View>
);

const styles = StyleSheet.create({
  medal: {
    borderRadius: radius.pill,
    backgroundColor: colors.frost,
    borderColor: colors.frost,
  },
});

export default memo(Medal);
