import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, radius, TOUCH } from '../stylesheets/theme';
import Icon from './Icon';

/** An icon on a coloured square. */
const Emblem = ({ icon, color = colors.frostStrong }) => (
  <View style={[layout.middle, styles.square, { backgroundColor: color }]}>
    <Icon name={icon} />
  </View>
);

const styles = StyleSheet.create({
  square: { width: TOUCH, height: TOUCH, borderRadius: radius.sm },
});

export default Emblem;
