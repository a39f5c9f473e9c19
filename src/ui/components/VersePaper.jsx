import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, radius, space, TOUCH } from '../stylesheets/theme';
import Type from './Type';

/** Scripture, on the paper that nothing else uses, above its source and an action. */
const VersePaper = ({ text, language, source, action, children }) => (
  <View style={styles.paper}>
    <Type variant="scripture" color={colors.ink} language={language}>
      {text}
    </Type>
    <View style={[layout.spread, styles.source]}>
      <Type variant="smallStrong" color={colors.inkMuted} style={layout.fill}>
        {source}
      </Type>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  paper: {
    padding: space.lg,
    paddingBottom: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.paper,
  },
  source: { minHeight: TOUCH, marginRight: -space.sm },
});

export default VersePaper;
