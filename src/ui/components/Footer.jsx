import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../stylesheets/layout';
import { space } from '../stylesheets/theme';

/** Holds a screen's main action under the thumb, clear of the home bar. */
const Footer = ({ style, children }) => {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <View style={[layout.column, styles.footer, { paddingBottom }, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingTop: space.sm },
});

export default Footer;
