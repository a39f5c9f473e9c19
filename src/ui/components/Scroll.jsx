import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../stylesheets/layout';
import { space } from '../stylesheets/theme';

/** A scrolling column, which a keyboard can reach even if it holds no control. */
const Scroll = ({ contentStyle, ...rest }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[layout.column, styles.content, contentStyle]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
});

export default Scroll;
