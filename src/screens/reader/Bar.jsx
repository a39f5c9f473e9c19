import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/stylesheets/layout';
import { space } from '../../ui/stylesheets/theme';

/** The strip under the page. Whatever it holds, one height keeps the page still. */
const Bar = ({ children }) => (
  <View style={[layout.frosted, styles.bar]}>{children}</View>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
});

export default Bar;
