import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, space } from '../stylesheets/theme';
import Icon from './Icon';
import Type from './Type';

/** A quiet line with an icon. */
const Hint = ({ icon, color = colors.muted, message }) => (
  <View style={[layout.row, styles.hint]}>
    <Icon name={icon} size={18} color={color} />
    <Type variant="small" color={colors.muted} style={layout.shrink}>
      {message}
    </Type>
  </View>
);

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', paddingHorizontal: space.xs },
});

export default Hint;
